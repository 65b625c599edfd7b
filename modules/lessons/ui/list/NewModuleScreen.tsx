import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { NATIVE_NAMES } from '@/domain/languages';
import { useErrorText } from '@/hooks/useErrorText';
import { useOfflineReason } from '@/hooks/useOfflineReason';
import { useProfile } from '@/hooks/useProfile';
import { newModuleSchema } from '@/schemas/lessons';
import { SITUATION_MAX } from '@/schemas/tutor';
import { useDraft } from '@/state/drafts';

import { useBuilding } from '../../data/useBuilding';
import { Building } from './Building';

export function NewModuleScreen() {
  const { t } = useTranslation('lessons');
  const router = useRouter();
  const errorText = useErrorText();
  const offlineReason = useOfflineReason();
  const { activeLang: lang } = useProfile();
  const [situation, setSituation] = useDraft('lessons:situation');
  const [hasTried, setHasTried] = useState(false);
  const form = newModuleSchema.safeParse({ lang, situation });
  const issue = hasTried ? form.error?.issues[0] : undefined;

  const { build, isBuilding, error } = useBuilding((id) => {
    setSituation('');
    router.replace(`/lessons/${id}`);
  });

  function submit() {
    setHasTried(!form.success);
    if (form.success) build(form.data);
  }

  const header = { title: t('create.title'), subtitle: NATIVE_NAMES[lang] };
  if (isBuilding) {
    return (
      <Screen backTo="/lessons" {...header}>
        <Building />
      </Screen>
    );
  }

  const footer = (
    <>
      {offlineReason ? (
        <Notice tone="warning" message={offlineReason} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button label={t('create.action')} disabled={offlineReason !== undefined} onPress={submit} />
    </>
  );

  return (
    <Screen backTo="/lessons" footer={footer} {...header}>
      <TextField
        autoFocus
        label={t('create.situation')}
        placeholder={t('create.placeholder')}
        value={situation}
        onChangeText={setSituation}
        onSubmitEditing={submit}
        maxCharacters={SITUATION_MAX}
        error={issue && errorText(issue.message)}
      />
      <Text variant="small" tone="quiet">
        {t('create.note')}
      </Text>
    </Screen>
  );
}
