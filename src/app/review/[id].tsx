export { ReviewScreen as default } from '@/modules/lesson/ui/ReviewScreen';
