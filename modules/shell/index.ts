export { redirectSystemPath } from './logic/links';
export { CrashedScreen } from './ui/CrashedScreen';
export { NotFoundScreen } from './ui/NotFoundScreen';
export { Providers } from './ui/Providers';
export { RootLayout } from './ui/RootLayout';
export { SignedInLayout } from './ui/SignedInLayout';
export { SignedOutLayout } from './ui/SignedOutLayout';
export { TabsLayout } from './ui/TabsLayout';
