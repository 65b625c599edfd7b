export { RootLayout as default, CrashedScreen as ErrorBoundary } from '@/modules/shell';
