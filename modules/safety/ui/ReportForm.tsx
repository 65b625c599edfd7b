import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { ErrorNotice } from '@/components/ErrorNotice';
import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { ToggleRow } from '@/components/ToggleRow';
import { useErrorText } from '@/hooks/useErrorText';
import { REPORT_NOTE_MAX, REPORT_REASONS, reportSchema, type ReportReason } from '@/schemas/safety';
import { useDraft } from '@/state/drafts';

import { useReport } from '../data/people';
import type { SubjectProps } from './subject';

export function ReportForm({ subject: { person, roomId, isBlocked }, onClose }: SubjectProps) {
  const { t } = useTranslation('safety');
  const errorText = useErrorText();
  const report = useReport();
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote] = useDraft(`report:${person.id}`);
  const [alsoBlock, setAlsoBlock] = useState(!isBlocked);

  const form = reportSchema.safeParse({ targetId: person.id, roomId, reason, note, alsoBlock });
  const noteIssue = form.error?.issues.find(({ path }) => path[0] === 'note');
  const reasons = REPORT_REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }));

  function onSuccess() {
    setNote('');
    onClose();
  }

  return (
    <>
      <Section title={t('report.reason')}>
        <ChipGroup
          label={t('report.reason')}
          choices={reasons}
          value={reason}
          onChange={setReason}
        />
      </Section>
      <TextField
        multiline
        label={t('report.note')}
        value={note}
        onChangeText={setNote}
        maxCharacters={REPORT_NOTE_MAX}
        error={noteIssue && errorText(noteIssue.message)}
      />
      {!isBlocked && (
        <ListGroup>
          <ToggleRow title={t('report.alsoBlock')} value={alsoBlock} onChange={setAlsoBlock} />
        </ListGroup>
      )}
      <Text variant="small" tone="quiet">
        {t('report.evidence')}
      </Text>
      <ErrorNotice error={report.error} />
      <Button
        tone="danger"
        label={t('report.send')}
        disabled={!form.success}
        busy={report.isPending}
        onPress={() => form.data && report.mutate(form.data, { onSuccess })}
      />
    </>
  );
}
