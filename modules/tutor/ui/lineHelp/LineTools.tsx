import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorNotice } from '@/components/ErrorNotice';
import { IconButton } from '@/components/IconButton';
import { SayButton } from '@/components/SayButton';
import { space } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { hasReadings } from '@/schemas/lineHelp';

import type { Aid, Aids } from '../../data/useLineHelp';

const ICONS = { translation: 'language-outline', reading: 'text-outline' } as const;

export interface LineOfWren {
  lineId: string;
  text: string;
  lang: LangCode;
  /** The learner has turned to this line, so an open microphone should close. */
  onConsult?: () => void;
}

export function LineTools({ line, aids }: { line: LineOfWren; aids: Aids }) {
  const { text, lang, onConsult } = line;
  return (
    <View style={styles.tools}>
      <View style={styles.buttons}>
        <SayButton text={text} lang={lang} onPlay={onConsult} />
        <SayButton isSlow text={text} lang={lang} onPlay={onConsult} />
        <AidButton kind="translation" aid={aids.translation} onShow={onConsult} />
        {hasReadings(lang) && <AidButton kind="reading" aid={aids.reading} onShow={onConsult} />}
      </View>
      <AidFailure aid={aids.translation} />
      <AidFailure aid={aids.reading} />
    </View>
  );
}

interface AidButtonProps {
  kind: keyof Aids;
  aid: Aid<unknown>;
  onShow?: () => void;
}

function AidButton({ kind, aid, onShow }: AidButtonProps) {
  const { t } = useTranslation('tutor');
  const isOn = 'hide' in aid;

  function toggle() {
    if ('hide' in aid) return aid.hide();
    onShow?.();
    aid.show();
  }

  return (
    <IconButton
      variant={isOn ? 'solid' : 'tinted'}
      tone="brand"
      icon={ICONS[kind]}
      label={t(`help.${kind}.${isOn ? 'hide' : 'show'}`)}
      busy={aid.status === 'loading'}
      onPress={toggle}
    />
  );
}

function AidFailure({ aid }: { aid: Aid<unknown> }) {
  const { t } = useTranslation('common');
  if (aid.status !== 'failed') return null;
  return <ErrorNotice error={aid.error} action={{ label: t('retry'), onPress: aid.show }} />;
}

const styles = StyleSheet.create({
  tools: { alignSelf: 'stretch', gap: space.sm },
  buttons: { flexDirection: 'row', gap: space.xs },
});
