import { Redirect, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/ScreenStates';

import { useSearch } from '../data/useSearch';
import type { SearchIn } from '../logic/search';
import { Preferences } from './Preferences';
import { Waiting } from './Waiting';

export default function MatchScreen() {
  const search = useSearch();
  switch (search.status) {
    case 'choosing':
      return <Preferences {...search} />;
    case 'waiting':
      return <Waiting {...search} />;
    case 'found':
      return <Redirect href={`/rooms/${search.roomId}`} />;
    case 'expired':
      return <NobodyFound {...search} />;
  }
}

function NobodyFound({ wishes: { lang }, retry, chooseAgain }: SearchIn<'expired'>) {
  const { t } = useTranslation('matching');
  const router = useRouter();
  const openRooms = () => router.dismissTo({ pathname: '/rooms', params: { lang } });

  return (
    <Screen title={t('title')} onBack={chooseAgain}>
      <EmptyState
        icon="hourglass-outline"
        tone="warning"
        title={t('expired.title')}
        message={t('expired.message')}
        action={{ label: t('expired.rooms'), onPress: openRooms }}
      >
        <Button variant="plain" label={t('expired.again')} onPress={retry} />
        <Button variant="plain" label={t('expired.change')} onPress={chooseAgain} />
      </EmptyState>
    </Screen>
  );
}
