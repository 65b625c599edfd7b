import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/ErrorNotice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { NATIVE_NAMES } from '@/domain/languages';
import { useProfile } from '@/hooks/useProfile';

import { useModuleList } from '../../data/modules';
import { useBuilding } from '../../data/useBuilding';
import { Building } from './Building';
import { Catalogue } from './Catalogue';

export function ModuleListScreen() {
  const { t } = useTranslation('lessons');
  const router = useRouter();
  const { activeLang: lang } = useProfile();
  const list = useModuleList(lang);
  const { build, isBuilding, error } = useBuilding((id) => router.push(`/lessons/${id}`));

  return (
    <Screen
      scroll={isBuilding}
      title={t('title')}
      subtitle={NATIVE_NAMES[lang]}
      footer={error && <ErrorNotice error={error} />}
    >
      {isBuilding ? (
        <Building />
      ) : (
        <QueryView query={list}>
          {({ items }) => (
            <Catalogue modules={items} onStart={(choice) => build({ ...choice, lang })} />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
