export { SkipTestIntroScreen as default } from '@/modules/placement/ui/SkipTestIntroScreen';
