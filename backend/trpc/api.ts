import { accountRouter, profileRouter } from '../features/accounts';
import { router } from '.';

export const api = router({
  account: accountRouter,
  profile: profileRouter,
});

export type Api = typeof api;
