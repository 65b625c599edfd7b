import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { isOutOfCredit, rememberedExplainLang } from '@/modules/tutor';
import type { NewModule } from '@/schemas/lessons';
import { api, queryClient, trpc } from '@/state/server';

import { cacheModule } from './modules';

export function useBuilding(onBuilt: (moduleId: string) => void) {
  const router = useRouter();
  const mutationKey = trpc.lessons.create.mutationKey();
  const { mutate, error } = useMutation({
    mutationKey,
    mutationFn: (request: NewModule) =>
      api.lessons.create.mutate({ ...request, explainLang: rememberedExplainLang(request.lang) }),
    onSuccess: cacheModule,
  });
  const isBuilding = useIsMutating({ mutationKey }) > 0;

  function build(request: NewModule) {
    // Asked afresh, since a double tap comes before the screen is drawn again.
    if (queryClient.isMutating({ mutationKey }) > 0) return;
    mutate(request, {
      onSuccess: ({ id }) => onBuilt(id),
      onError(failure) {
        if (isOutOfCredit(failure)) router.push('/paywall');
      },
    });
  }

  return { build, isBuilding, error: isOutOfCredit(error) ? null : error };
}
