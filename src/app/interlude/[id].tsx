export { InterludeScreen as default } from '@/modules/course/ui/InterludeScreen';
