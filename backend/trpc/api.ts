import { accountRouter, profileRouter } from '../features/accounts';
import { billingRouter } from '../features/billing';
import { historyRouter } from '../features/history';
import { homeRouter } from '../features/home';
import { progressRouter } from '../features/progress';
import { tutorRouter } from '../features/tutor';
import { voiceRouter } from '../features/voice';
import { router } from '.';

export const api = router({
  account: accountRouter,
  billing: billingRouter,
  history: historyRouter,
  home: homeRouter,
  profile: profileRouter,
  progress: progressRouter,
  tutor: tutorRouter,
  voice: voiceRouter,
});

export type Api = typeof api;
