import fc from 'fast-check';

import { LEVELS } from '@/domain/levels';

import { lanesToLookIn, lanesToWaitIn } from '../lanes';

const seekers = fc.record({
  lang: fc.constantFrom('fr', 'fr', 'fr', 'es'),
  mode: fc.constantFrom('voice', 'voice', 'voice', 'text'),
  level: fc.constantFrom(...LEVELS),
  minLevel: fc.constantFrom('A1', 'A2', 'B1'),
  maxLevel: fc.constantFrom('B1', 'C1', 'C2'),
  interests: fc.subarray(['food', 'art', 'B1 art']),
  sameInterests: fc.boolean(),
});

function suits(seeker, other) {
  const isInRange = seeker.minLevel <= other.level && other.level <= seeker.maxLevel;
  const sharesInterest = seeker.interests.some((interest) => other.interests.includes(interest));
  const isSameQueue = seeker.lang === other.lang && seeker.mode === other.mode;
  return isSameQueue && isInRange && (sharesInterest || !seeker.sameInterests);
}

test('two learners share a lane exactly when each suits the other', () => {
  fc.assert(
    fc.property(seekers, seekers, (waiting, looking) => {
      const shareLane = lanesToLookIn(looking).some((lane) =>
        lanesToWaitIn(waiting).includes(lane)
      );
      expect(shareLane).toBe(suits(waiting, looking) && suits(looking, waiting));
    }),
    { numRuns: 2000 }
  );
});
