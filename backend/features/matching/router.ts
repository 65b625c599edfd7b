import * as z from 'zod';

import { learnerCall, router } from '@/backend/trpc';
import { langSchema } from '@/schemas/common';

import { countOthersWaiting } from './store';

export const matchingRouter = router({
  waiting: learnerCall.input(z.object({ lang: langSchema })).query(({ ctx, input: { lang } }) => {
    const { db, clock } = ctx.platform;
    return countOthersWaiting(db, { userId: ctx.learner.id, lang, now: clock.now() });
  }),
});
