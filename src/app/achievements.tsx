export { AchievementsScreen as default } from '@/modules/motivation/ui/AchievementsScreen';
