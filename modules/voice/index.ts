import { lazy } from 'react';

export const VoicePracticeScreen = lazy(() => import('./ui/VoicePracticeScreen'));
