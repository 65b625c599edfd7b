import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ChoiceRow';
import { LanguageTile } from '@/components/LanguageTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { LANG_CODES, NATIVE_NAMES } from '@/domain/languages';
import type { LangChoice } from '@/lib/i18n/locale';
import { chooseInterfaceLang, useInterfaceLang } from '@/state/interfaceLang';

export function InterfaceLangRow() {
  const { t } = useTranslation('settings');
  const { lang } = useInterfaceLang();
  const [isChoosing, setChoosing] = useState(false);

  return (
    <>
      <ListRow
        icon="globe-outline"
        title={t('interfaceLang.title')}
        subtitle={NATIVE_NAMES[lang]}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && <InterfaceLangSheet onClose={() => setChoosing(false)} />}
    </>
  );
}

function InterfaceLangSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('settings');
  const { choice } = useInterfaceLang();
  // One at a time, so that a slow download cannot overtake a later choice.
  const change = useMutation({ mutationFn: chooseInterfaceLang, scope: { id: 'interfaceLang' } });
  const chosen = change.isPending ? change.variables : choice;

  const radio = (option: LangChoice) => ({
    role: 'radio' as const,
    selected: option === chosen,
    onPress: () => change.mutate(option, { onSuccess: onClose }),
  });

  return (
    <Sheet isOpen title={t('interfaceLang.title')} onClose={onClose}>
      {change.isError && <Notice tone="danger" message={t('interfaceLang.notLoaded')} />}
      <ListGroup>
        <ChoiceRow
          icon="phone-portrait-outline"
          tone="neutral"
          title={t('interfaceLang.device')}
          {...radio('device')}
        />
        {LANG_CODES.map((lang) => (
          <ChoiceRow
            key={lang}
            leading={<LanguageTile lang={lang} />}
            title={NATIVE_NAMES[lang]}
            lang={lang}
            {...radio(lang)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
