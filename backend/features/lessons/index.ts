import { erasingAccount, exportingAccount } from '@/backend/features/accounts';
import { findingLine } from '@/backend/features/tutor';
import type { Feature } from '@/backend/platform';

import { findLessonLine } from './modules/lineStore';
import { exportModules } from './modules/service';
import { removeModulesOf } from './modules/store';

export const lessonsFeature: Feature = {
  listeners: [
    findingLine.listen(({ db }, key) => findLessonLine(db, key)),
    erasingAccount.listen(({ db }, { learnerId }) => removeModulesOf(db, learnerId)),
    exportingAccount.listen(async (platform, { learnerId }) => ({
      lessonModules: await exportModules(platform, learnerId),
    })),
  ],
};

export { createModule } from './building/service';
export { answerStep } from './playing/answers';
export { leaveStep } from './playing/moves';
export { lessonsRouter } from './router';
