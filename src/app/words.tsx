export { WordListScreen as default } from '@/modules/cards/ui/WordListScreen';
