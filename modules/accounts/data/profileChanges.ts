import { useMutation } from '@tanstack/react-query';

import { useProfile } from '@/hooks/useProfile';
import { profileFormSchema } from '@/schemas/accounts';
import { api, trpc } from '@/state/server';
import { setProfile } from '@/state/session';

import type { ProfileDraft } from '../logic/profileDraft';
import { deviceTimezone } from './deviceSync';

export function useSaveProfile() {
  const profile = useProfile();
  return useMutation({
    mutationFn(draft: ProfileDraft) {
      const timezone = deviceTimezone() ?? profile.timezone;
      return api.profile.save.mutate(profileFormSchema.parse({ ...draft, timezone }));
    },
    onSuccess: setProfile,
  });
}

export function useSetPreferences() {
  return useMutation(trpc.profile.setPreferences.mutationOptions({ onSuccess: setProfile }));
}
