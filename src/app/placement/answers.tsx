export { AnswersScreen as default } from '@/modules/placement/ui/AnswersScreen';
