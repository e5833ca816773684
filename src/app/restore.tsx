export { RestoreScreen as default } from '@/modules/backup/ui/RestoreScreen';
