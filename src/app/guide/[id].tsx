export { GuideScreen as default } from '@/modules/course/ui/GuideScreen';
