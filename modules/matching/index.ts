import { lazy } from 'react';

import { afterCommunityRules } from '@/modules/safety';

export { ModeSwitch } from './ui/ModeSwitch';

export const MatchScreen = afterCommunityRules(lazy(() => import('./ui/MatchScreen')));
