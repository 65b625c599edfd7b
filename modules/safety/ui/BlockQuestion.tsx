import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Text } from '@/components/Text';

import { useBlock } from '../data/people';
import type { SubjectProps } from './subject';

export function BlockQuestion({ subject: { person }, onClose }: SubjectProps) {
  const { t } = useTranslation(['safety', 'common']);
  const block = useBlock(person);

  return (
    <>
      <Text tone="quiet">{t('block.effect')}</Text>
      <ErrorNotice error={block.error} />
      <Button
        tone="danger"
        label={t('block.action')}
        busy={block.isPending}
        onPress={() => block.mutate({ userId: person.id }, { onSuccess: onClose })}
      />
      <Button variant="tinted" tone="neutral" label={t('common:cancel')} onPress={onClose} />
    </>
  );
}
