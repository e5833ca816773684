export { TabsLayout as default } from '@/modules/shell/ui/TabsLayout';
