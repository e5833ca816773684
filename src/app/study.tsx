export { StudyScreen as default } from '@/modules/cards/ui/StudyScreen';
