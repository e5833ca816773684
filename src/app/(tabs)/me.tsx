export { MeScreen as default } from '@/modules/motivation/ui/MeScreen';
