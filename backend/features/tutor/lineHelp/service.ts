import {
  notFound,
  Refusal,
  spendAllowance,
  type Platform,
  type RateLimit,
} from '@/backend/platform';
import { HOUR_MS } from '@/domain/durations';
import type { Profile } from '@/schemas/accounts';
import {
  hasReadings,
  type LineReading,
  type Reading,
  type ReadingLang,
  type Translation,
} from '@/schemas/lineHelp';

import { withClaim } from '../claims/service';
import { findingLine, type HelpedLine } from '../hooks';
import { askForReading, askForTranslation, meaningLang, romanise } from '../model';
import { refusingModelErrors } from '../modelRefusal';
import { findSessionLine } from './store';

const LINE_HELP: RateLimit = { name: 'line-help', max: 400, perMs: HOUR_MS };

/** Free. The model is asked once for each line. */
export function translationOf(
  platform: Platform,
  learner: Profile,
  lineId: string
): Promise<Translation> {
  return withClaim(platform, { name: `translation:${learner.id}:${lineId}` }, async () => {
    const line = await requireLine(platform, learner.id, lineId);
    const into = meaningLang({ ...line, knownLangs: learner.spokenLangs });
    if (line.help.translation?.lang === into) return line.help.translation;

    await spendAllowance(platform, LINE_HELP, learner.id);
    const asking = askForTranslation(platform.tutorModel, line, into);
    const translation = await refusingModelErrors(platform, asking);
    await line.addHelp({ translation });
    return translation;
  });
}

/** Free. The model is asked once for each line, unless its reading does not line up. */
export function readingOf(
  platform: Platform,
  learner: Profile,
  lineId: string
): Promise<LineReading> {
  return withClaim(platform, { name: `reading:${learner.id}:${lineId}` }, async () => {
    const { text, lang, help, addHelp } = await requireLine(platform, learner.id, lineId);
    if (!hasReadings(lang)) throw new Refusal('BAD_REQUEST', 'tutor:refusals.noReadings');
    if (help.reading) return toLineReading(help.reading, lang);

    await spendAllowance(platform, LINE_HELP, learner.id);
    const asking = askForReading(platform.tutorModel, { text, lang });
    const reading = await refusingModelErrors(platform, asking);
    if (!reading) throw new Refusal('UNPROCESSABLE_CONTENT', 'tutor:refusals.readingUnsure');
    await addHelp({ reading });
    return toLineReading(reading, lang);
  });
}

function toLineReading(pieces: Reading, lang: ReadingLang): LineReading {
  return { pieces, romaji: lang === 'ja' ? romanise(pieces) : null };
}

async function requireLine(
  platform: Platform,
  learnerId: string,
  lineId: string
): Promise<HelpedLine> {
  const key = { learnerId, lineId };
  const inSession = await findSessionLine(platform.db, key);
  const line = inSession ?? (await findingLine.call(platform, key)).find(Boolean);
  if (!line) throw notFound();
  return line;
}
