export { AttemptScreen as default } from '@/modules/placement/ui/AttemptScreen';
