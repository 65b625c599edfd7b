import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { LangCode } from '@/domain/languages';
import { isRefusal } from '@/lib/api';
import { idSchema } from '@/schemas/common';
import type { AtStep, LessonModule, ModuleSummary } from '@/schemas/lessons';
import { api, queryClient, trpc } from '@/state/server';

export function useModuleList(lang: LangCode) {
  // The list stays mounted under a lesson. Subscribing again on return fetches it afresh.
  return useQuery({ ...trpc.lessons.list.queryOptions({ lang }), subscribed: useIsFocused() });
}

export function useModule(id: string) {
  const { data, error, refetch } = useQuery(trpc.lessons.get.queryOptions({ id }));
  const isGone = !idSchema.safeParse(id).success || isRefusal(error, 'server:refusals.notFound');
  return { data: isGone ? undefined : data, error, refetch, isGone };
}

export async function cacheModule(module: LessonModule): Promise<void> {
  const queryKey = trpc.lessons.get.queryKey({ id: module.id });
  // A read that set out before the change would undo it.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, module);
  void queryClient.invalidateQueries(trpc.lessons.list.pathFilter());
}

export function placeIn({ id, currentStep }: ModuleSummary): AtStep {
  return { id, step: currentStep };
}

/** These are free, and need no model. */
export type Move = 'reveal' | 'next' | 'restart';

export function useMove(move: Move, module: ModuleSummary) {
  return useMutation({
    mutationFn: () => api.lessons[move].mutate(placeIn(module)),
    onSuccess: cacheModule,
  });
}

export function useDeleteModule({ id, lang }: ModuleSummary) {
  return useMutation({
    mutationFn: () => api.lessons.delete.mutate({ id }),
    onSuccess() {
      queryClient.removeQueries(trpc.lessons.get.queryFilter({ id }));
      queryClient.setQueryData(
        trpc.lessons.list.queryKey({ lang }),
        (list) => list && { items: list.items.filter((module) => module.id !== id) }
      );
    },
  });
}
