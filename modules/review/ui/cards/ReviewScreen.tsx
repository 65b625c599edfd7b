import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';

import { useDueCards } from '../../data/useDueCards';
import { Sitting } from './Sitting';

export default function ReviewScreen() {
  const { t } = useTranslation('review');
  return (
    <Screen title={t('title')}>
      <QueryView query={useDueCards()}>{(due) => <Sitting due={due} />}</QueryView>
    </Screen>
  );
}
