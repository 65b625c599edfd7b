import { QueryClient, useQuery } from '@tanstack/react-query';

import { http } from '@/state/server';

// Not the app's client, whose answers belong to an account and go with it.
const devClient = new QueryClient();

export function useDevAnswer<Answer>(path: `/dev/${string}`) {
  return useQuery({ queryKey: [path], queryFn: () => http<Answer>('GET', path) }, devClient);
}
