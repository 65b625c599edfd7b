import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ErrorNotice } from '@/components/ErrorNotice';
import { LanguageTile } from '@/components/LanguageTile';
import { ListGroup } from '@/components/ListGroup';
import { Sheet } from '@/components/Sheet';
import { NATIVE_NAMES } from '@/domain/languages';
import { useProfile } from '@/hooks/useProfile';
import { useSetPreferences } from '@/modules/accounts';

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['home', 'common']);
  const router = useRouter();
  const { activeLang, learning } = useProfile();
  const change = useSetPreferences();
  const chosenLang = change.isPending ? change.variables.activeLang : activeLang;

  function editLanguages() {
    onClose();
    router.push('/settings/languages');
  }

  return (
    <Sheet isOpen title={t('switcher.title')} onClose={onClose}>
      <ListGroup>
        {learning.map(({ lang, level }) => (
          <ChoiceRow
            key={lang}
            role="radio"
            leading={<LanguageTile lang={lang} />}
            title={NATIVE_NAMES[lang]}
            lang={lang}
            subtitle={t('switcher.level', { level, name: t(`common:levels.${level}`) })}
            selected={lang === chosenLang}
            onPress={() => change.mutate({ activeLang: lang }, { onSuccess: onClose })}
          />
        ))}
      </ListGroup>
      <ErrorNotice error={change.error} />
      <Button
        variant="plain"
        icon="add-outline"
        label={t('switcher.edit')}
        onPress={editLanguages}
      />
    </Sheet>
  );
}
