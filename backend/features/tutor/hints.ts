import { notFound, spendAllowance, type Platform, type RateLimit } from '@/backend/platform';
import { DAY_MS, MINUTE_MS } from '@/domain/durations';
import type { Profile } from '@/schemas/accounts';
import type { Hint } from '@/schemas/tutor';

import { withClaim } from './claims/service';
import { askForHints } from './model';
import { refusingModelErrors } from './modelRefusal';
import { contextOf } from './sessions/rules';
import { requireOpenSession } from './sessions/service';
import { updateSession } from './sessions/store';
import { recentLines } from './transcripts/service';

const HINTS: RateLimit = { name: 'hints', max: 20, perMs: MINUTE_MS };
// Every other line of Wren's was paid for, which bounds its hints. Openers are free.
const OPENER_HINTS: RateLimit = { name: 'opener-hints', max: 30, perMs: DAY_MS };

/** Free replies to Wren's latest line. The model is asked once for each line. */
export function hintsFor(platform: Platform, learner: Profile, sessionId: string): Promise<Hint[]> {
  return withClaim(platform, { name: `hints:${learner.id}:${sessionId}` }, async () => {
    const session = await requireOpenSession(platform, learner.id, sessionId);
    const history = await recentLines(platform, session);
    const lineId = history.findLast(({ role }) => role === 'tutor')?.id;
    if (!lineId) throw notFound();
    if (session.latestHints?.lineId === lineId) return session.latestHints.hints;

    await spendAllowance(platform, HINTS, learner.id);
    const isOpener = lineId === session.id;
    if (isOpener) await spendAllowance(platform, OPENER_HINTS, learner.id);

    const context = contextOf(learner, session, session.kind === 'voice' ? 'spoken' : 'typed');
    const asking = askForHints(platform.tutorModel, { learner: context, history });
    const hints = await refusingModelErrors(platform, asking);
    await updateSession(platform.db, session, { latestHints: { lineId, hints } });
    return hints;
  });
}
