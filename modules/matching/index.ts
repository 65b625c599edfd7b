import { lazy } from 'react';

export const MatchScreen = lazy(() => import('./ui/MatchScreen'));
