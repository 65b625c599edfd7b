import { useTranslation } from 'react-i18next';

import { Text } from './Text';

interface CharacterCountProps {
  used: number;
  max: number;
}

/** Inputs count instead of setting `maxLength`, which would cut off a word that an IME is composing. */
export function CharacterCount({ used, max }: CharacterCountProps) {
  const { t } = useTranslation('common');
  return (
    <Text variant="caption" tone={used > max ? 'danger' : 'quiet'}>
      {t('characterCount', { used, max })}
    </Text>
  );
}
