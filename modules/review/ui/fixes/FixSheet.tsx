import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useErrorText } from '@/hooks/useErrorText';
import { FIX_MAX, fixFormSchema, NOTE_MAX } from '@/schemas/review';
import { trpc } from '@/state/server';

import { pauseFixing, stopFixing, type MessageToFix } from '../../data/fixTarget';

export function FixSheet({ message, isOpen }: { message: MessageToFix; isOpen: boolean }) {
  const { chat, seq, text, lang } = message;
  const { t } = useTranslation('review');
  const errorText = useErrorText();
  const [corrected, setCorrected] = useState(text);
  const [note, setNote] = useState('');
  const sending = useMutation(trpc.review.suggestFix.mutationOptions());
  const form = fixFormSchema.safeParse({ corrected, note });

  function errorOf(field: 'corrected' | 'note'): string | undefined {
    const issue = form.error?.issues.find(({ path }) => path[0] === field);
    return issue && errorText(issue.message);
  }

  function send(): void {
    if (form.success) sending.mutate({ chat, seq, ...form.data }, { onSuccess: stopFixing });
  }

  return (
    <Sheet isOpen={isOpen} title={t('fixes.suggest')} onClose={pauseFixing}>
      <TextField
        multiline
        label={t('fixes.corrected')}
        lang={lang}
        value={corrected}
        onChangeText={setCorrected}
        maxCharacters={FIX_MAX}
        error={errorOf('corrected')}
      />
      <TextField
        label={t('fixes.note')}
        value={note}
        onChangeText={setNote}
        maxCharacters={NOTE_MAX}
        error={errorOf('note')}
      />
      <Text variant="small" tone="quiet">
        {t('fixes.private')}
      </Text>
      <ErrorNotice error={sending.error} />
      <Button
        label={t('fixes.send')}
        disabled={!form.success}
        busy={sending.isPending}
        onPress={send}
      />
    </Sheet>
  );
}
