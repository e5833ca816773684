export { CardsScreen as default } from '@/modules/cards/ui/CardsScreen';
