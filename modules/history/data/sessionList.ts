import { useInfiniteQuery, useMutation, useQuery, type InfiniteData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { LangCode } from '@/domain/languages';
import { useProfile } from '@/hooks/useProfile';
import { BY_CURSOR } from '@/lib/api';
import { forgetTranscript } from '@/modules/tutor';
import type { HistoryPageRequest, SessionSummary } from '@/schemas/history';
import type { Page } from '@/schemas/paging';
import { api, queryClient, trpc } from '@/state/server';

export type HistoryFilter = Pick<HistoryPageRequest, 'lang' | 'kind'>;
type SessionPages = InfiniteData<Page<SessionSummary>>;

export function useSessionPages(filter: HistoryFilter) {
  const options = trpc.history.list.infiniteQueryOptions(filter, BY_CURSOR);
  // The tab stays mounted under other screens. Subscribing again on return fetches it afresh.
  return useInfiniteQuery({ ...options, subscribed: useIsFocused() });
}

/** Includes a language that the learner has practised and since given up. */
export function useFilterLanguages(): LangCode[] {
  const { learning } = useProfile();
  const practised = useQuery({
    ...trpc.history.languages.queryOptions(),
    subscribed: useIsFocused(),
  });
  return [...new Set([...learning.map(({ lang }) => lang), ...(practised.data ?? [])])];
}

function without(id: string, list: SessionPages): SessionPages {
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.filter((session) => session.id !== id),
  }));
  return { ...list, pages };
}

/** Also removes the session from the device, where it was kept for reading offline. */
export function useDeleteSession(id: string) {
  return useMutation({
    mutationFn: () => api.history.delete.mutate({ id }),
    onSuccess() {
      forgetTranscript(id);
      queryClient.removeQueries(trpc.lessons.get.pathFilter());
      queryClient.setQueriesData<SessionPages>(
        trpc.history.list.pathFilter(),
        (list) => list && without(id, list)
      );
    },
  });
}
