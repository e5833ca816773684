export { ProfileScreen as default } from '@/modules/sync/ui/ProfileScreen';
