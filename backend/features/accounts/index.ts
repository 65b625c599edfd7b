import type { Feature } from '@/backend/platform';

import { forgetExpiredCodes } from './codes/service';
import { eraseAccount } from './leaving';
import { forgetUnusedLogins } from './logins/service';
import { accountRoutes } from './routes';

export const accountsFeature: Feature = {
  routes: accountRoutes,
  sweeps: [forgetExpiredCodes, forgetUnusedLogins],
  jobs: [eraseAccount],
};

export { accessEnded, erasingAccount, exportingAccount } from './hooks';
export { findLogin, loginOfRequest, openLogin } from './logins/service';
export { asPerson, courseIn } from './profiles/rules';
export { changeProfile, requireCourse, saveProfile } from './profiles/service';
export { findProfile, findProfiles, personColumns } from './profiles/store';
export { accountRouter, profileRouter } from './router';
