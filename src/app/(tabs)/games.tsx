export { GamesScreen as default } from '@/modules/games/ui/GamesScreen';
