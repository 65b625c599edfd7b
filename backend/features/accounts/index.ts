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

export { removeAvatar } from './avatars/service';
export { CODE_LIFETIME_MINUTES, issueCode, redeemCode } from './codes/service';
export {
  accessEnded,
  admittingNewcomer,
  deletingAccount,
  erasingAccount,
  exportingAccount,
  personChanged,
} from './hooks';
export { deleteAccount } from './leaving';
export { findLogin, loginOfRequest, openLogin } from './logins/service';
export { asPerson } from './profiles/rules';
export { changeProfile, requireCourse, saveProfile } from './profiles/service';
export {
  findProfile,
  findProfileByEmail,
  findProfiles,
  findProfilesNamed,
  lockProfile,
  lockUndeletedProfile,
  personColumns,
} from './profiles/store';
export { accountRouter, profileRouter } from './router';
export { setStanding, type Standing } from './standing';
