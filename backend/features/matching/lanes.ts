import { isAtMost, LEVELS, type Level } from '@/domain/levels';
import type { PartnerWishes } from '@/schemas/matching';

// The queue is split into lanes, such as "French by voice, a B1 who takes a B2 and likes music".
// Everyone in a lane suits everyone who looks there, so a search reads only the front of a few.

interface Seeker extends PartnerWishes {
  level: Level;
  interests: string[];
}

// No interest can be empty.
const WHATEVER_INTERESTS = '';

function lanes(seeker: Seeker, levelsWith: (partnerLevel: Level) => [Level, Level]): string[] {
  const { lang, mode, minLevel, maxLevel, interests, sameInterests } = seeker;
  const partnerLevels = LEVELS.filter(
    (level) => isAtMost(minLevel, level) && isAtMost(level, maxLevel)
  );
  const grounds = sameInterests ? interests : [WHATEVER_INTERESTS, ...interests];

  return partnerLevels.flatMap((partnerLevel) =>
    grounds.map((ground) => [lang, mode, ...levelsWith(partnerLevel), ground].join(' '))
  );
}

export function lanesToWaitIn(seeker: Seeker): string[] {
  return lanes(seeker, (partnerLevel) => [seeker.level, partnerLevel]);
}

export function lanesToLookIn(seeker: Seeker): string[] {
  return lanes(seeker, (partnerLevel) => [partnerLevel, seeker.level]);
}
