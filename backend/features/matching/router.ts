import { subMilliseconds } from 'date-fns/subMilliseconds';
import * as z from 'zod';

import { learnerCall, router } from '@/backend/trpc';
import { langSchema } from '@/schemas/common';

import { UNVOUCHED_MS } from '../rooms';
import { countOthersWaiting } from './store';

export const matchingRouter = router({
  waiting: learnerCall.input(z.object({ lang: langSchema })).query(({ ctx, input: { lang } }) => {
    const { db, clock } = ctx.platform;
    const seenSince = subMilliseconds(clock.now(), UNVOUCHED_MS);
    return countOthersWaiting(db, { userId: ctx.learner.id, lang, seenSince });
  }),
});
