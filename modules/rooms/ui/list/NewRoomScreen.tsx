import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { LEVEL_CHOICES } from '@/components/choices';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SegmentedSwitch } from '@/components/SegmentedSwitch';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import type { Level } from '@/domain/levels';
import { levelIn } from '@/domain/partnerLevel';
import { useErrorText } from '@/hooks/useErrorText';
import { useOfflineReason } from '@/hooks/useOfflineReason';
import { useProfile } from '@/hooks/useProfile';
import { newRoomSchema, TOPIC_MAX, type Room } from '@/schemas/rooms';
import { useDraft } from '@/state/drafts';
import { trpc } from '@/state/server';

import { useRoomLanguage } from '../../data/roomList';

export default function NewRoomScreen() {
  const { t } = useTranslation('rooms');
  const router = useRouter();
  const profile = useProfile();
  const errorText = useErrorText();
  const offlineReason = useOfflineReason();
  const creation = useMutation(trpc.rooms.create.mutationOptions());

  const language = useRoomLanguage();
  const [topic, setTopic] = useDraft('rooms:topic');
  const [chosenLevel, setLevel] = useState<Level>();
  const [hasTried, setHasTried] = useState(false);
  const level = chosenLevel ?? levelIn(profile, language.value) ?? 'A1';
  const form = newRoomSchema.safeParse({ lang: language.value, topic, level });
  const issue = hasTried ? form.error?.issues[0] : undefined;

  function enter(room: Room) {
    setTopic('');
    router.replace(`/rooms/${room.id}`);
  }

  function create() {
    setHasTried(!form.success);
    if (form.success && !creation.isPending) creation.mutate(form.data, { onSuccess: enter });
  }

  const footer = (
    <>
      {offlineReason ? (
        <Notice tone="warning" message={offlineReason} />
      ) : (
        <ErrorNotice error={creation.error} />
      )}
      <Button
        label={t('create.action')}
        disabled={offlineReason !== undefined}
        busy={creation.isPending}
        onPress={create}
      />
    </>
  );

  return (
    <Screen title={t('create.title')} backTo="/rooms" footer={footer}>
      <TextField
        label={t('create.topic')}
        placeholder={t('create.topicPlaceholder')}
        lang={language.value}
        value={topic}
        onChangeText={setTopic}
        maxCharacters={TOPIC_MAX}
        error={issue && errorText(issue.message)}
      />
      <Section title={t('list.language')}>
        <ChipGroup label={t('list.language')} {...language} />
      </Section>
      <Section title={t('create.level')}>
        <SegmentedSwitch
          label={t('create.level')}
          choices={LEVEL_CHOICES}
          value={level}
          onChange={setLevel}
        />
      </Section>
      <Text variant="small" tone="quiet">
        {t('create.hostNote')}
      </Text>
    </Screen>
  );
}
