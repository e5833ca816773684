export { SpeedRoundScreen as default } from '@/modules/games/ui/SpeedRoundScreen';
