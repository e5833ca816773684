export { PractiseScreen as default } from '@/modules/lesson/ui/PractiseScreen';
