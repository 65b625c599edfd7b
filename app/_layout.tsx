export { LoadingState as SuspenseFallback } from '@/components/ScreenStates';
export { RootLayout as default, CrashedScreen as ErrorBoundary } from '@/modules/shell';
