import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';

import { parseStored } from '@/lib/parseStored';

import { restoreSnapshot, snapshotSchema, takeSnapshot } from '../logic/cacheSnapshot';

function afterRestart(queryClient) {
  const restarted = new QueryClient();
  restoreSnapshot(
    restarted,
    parseStored(snapshotSchema, JSON.stringify(takeSnapshot(queryClient)))
  );
  return restarted;
}

test('whatever was read, the snapshot stays under 2 MB and keeps the newest small answer', () => {
  const answer = fc.tuple(
    fc.constantFrom('a', '語', '😀', '"'),
    fc.integer({ min: 1, max: 400_000 })
  );

  fc.assert(
    fc.property(fc.array(answer, { minLength: 5, maxLength: 15 }), (answers) => {
      const queryClient = new QueryClient();
      answers.forEach(([character, count], index) => {
        queryClient.setQueryData([index], character.repeat(count), { updatedAt: index + 1 });
      });
      queryClient.setQueryData(['newest'], 'kept');

      expect(Buffer.byteLength(JSON.stringify(takeSnapshot(queryClient)))).toBeLessThan(2_000_000);
      expect(afterRestart(queryClient).getQueryData(['newest'])).toBe('kept');
    }),
    { numRuns: 15 }
  );
});

test('an answer whose refetch failed is kept', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['streak'], 3);
  await queryClient.prefetchQuery({
    queryKey: ['streak'],
    queryFn: () => Promise.reject(new Error()),
  });

  expect(afterRestart(queryClient).getQueryData(['streak'])).toBe(3);
});

test('a long list keeps its first pages', () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['list'], { pages: ['a', 'b', 'c', 'd'], pageParams: [null, 1, 2, 3] });

  expect(afterRestart(queryClient).getQueryData(['list'])).toEqual({
    pages: ['a', 'b', 'c'],
    pageParams: [null, 1, 2],
  });
});
