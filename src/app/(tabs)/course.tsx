export { CourseScreen as default } from '@/modules/course/ui/CourseScreen';
