import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';

import { languageChoices } from '@/components/choices';
import { SECOND_MS } from '@/domain/durations';
import { LANG_CODES, type LangCode } from '@/domain/languages';
import { languagesOf } from '@/domain/partnerLevel';
import { useProfile } from '@/hooks/useProfile';
import { BY_CURSOR } from '@/lib/api';
import { langSchema } from '@/schemas/common';
import { trpc } from '@/state/server';

// Each learner's list differs by their blocks, so it is asked for rather than broadcast.
const REFRESH_EVERY_MS = 3 * SECOND_MS;

export function useRoomList(lang: LangCode) {
  const options = trpc.rooms.list.infiniteQueryOptions(
    { lang },
    { ...BY_CURSOR, refetchInterval: REFRESH_EVERY_MS }
  );
  return useInfiniteQuery({ ...options, subscribed: useIsFocused() });
}

/** A choice among all languages, the learner's own first. It is kept in the screen's address. */
export function useRoomLanguage() {
  const profile = useProfile();
  const router = useRouter();
  const params = useLocalSearchParams();

  return {
    choices: languageChoices([
      ...new Set([profile.activeLang, ...languagesOf(profile), ...LANG_CODES]),
    ]),
    value: langSchema.catch(profile.activeLang).parse(params.lang),
    onChange: (lang: LangCode) => router.setParams({ lang }),
  };
}
