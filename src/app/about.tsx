export { AboutScreen as default } from '@/modules/settings/ui/AboutScreen';
