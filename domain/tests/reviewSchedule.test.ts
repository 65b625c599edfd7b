import fc from 'fast-check';

import { DAY_MS } from '../durations';
import { scheduleAnswer } from '../reviewSchedule';

test('after any past, a miss returns tomorrow and a right answer later', () => {
  const answers = fc.array(fc.record({ isRight: fc.boolean(), daysLate: fc.nat(400) }), {
    maxLength: 20,
  });

  fc.assert(
    fc.property(answers, (past) => {
      let memory = null;
      let now = new Date('2027-03-01T12:00Z');
      for (const { isRight, daysLate } of past) {
        const next = scheduleAnswer(memory, isRight, now);
        if (isRight) expect(next.days).toBeGreaterThan(1);
        else expect(next).toMatchObject({ days: 1, isMastered: false });

        memory = JSON.parse(JSON.stringify(next.memory));
        now = new Date(now.getTime() + (next.days + daysLate) * DAY_MS);
      }
    }),
    { seed: 11 }
  );
});
