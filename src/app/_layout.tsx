export { ErrorBoundary } from '@/modules/shell/ui/ErrorBoundary';
export { RootLayout as default } from '@/modules/shell/ui/RootLayout';
