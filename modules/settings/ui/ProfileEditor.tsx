import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { useGoBack } from '@/hooks/useGoBack';
import { useProfile } from '@/hooks/useProfile';
import {
  useProfileForm,
  useSaveProfile,
  type FieldProps,
  type ProfileDraft,
} from '@/modules/accounts';

const EDITABLE = ['displayName', 'spokenLangs', 'learning', 'interests'] as const;

interface ProfileEditorProps {
  title: string;
  children: (fields: FieldProps) => ReactNode;
}

/** A page that changes part of the profile. The rest follows the server, where it may change too. */
export function ProfileEditor({ title, children }: ProfileEditorProps) {
  const { t } = useTranslation(['settings', 'common']);
  const profile = useProfile();
  const goBack = useGoBack('/settings');
  const [edits, setEdits] = useState<Partial<ProfileDraft>>({});
  const draft = { ...profile, isAdult: true, ...edits };
  const form = useProfileForm(draft, (changes) => setEdits({ ...edits, ...changes }));
  const save = useSaveProfile();
  const isEdited = EDITABLE.some(
    (field) => JSON.stringify(draft[field]) !== JSON.stringify(profile[field])
  );

  // In an effect, so that the guard below has stood down first.
  const leave = useEffectEvent(() => {
    showToast(t('saved'));
    goBack();
  });
  useEffect(() => {
    if (save.isSuccess) leave();
  }, [save.isSuccess]);

  function submit() {
    if (form.passes(EDITABLE)) save.mutate(draft);
  }

  return (
    <Screen
      title={title}
      backTo="/settings"
      footer={
        <>
          <ErrorNotice error={form.choiceProblem ?? save.error} />
          <Button label={t('common:save')} busy={save.isPending} onPress={submit} />
        </>
      }
    >
      {children(form.fieldProps)}
      <DiscardGuard hasChanges={isEdited && !save.isSuccess} />
    </Screen>
  );
}
