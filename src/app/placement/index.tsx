export { PlacementScreen as default } from '@/modules/placement/ui/PlacementScreen';
