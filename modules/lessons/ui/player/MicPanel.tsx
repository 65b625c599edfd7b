import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorNotice } from '@/components/ErrorNotice';
import { MicControl } from '@/components/MicControl';
import { MicSettingsButton } from '@/components/MicSettingsButton';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { useOfflineReason } from '@/hooks/useOfflineReason';

import type { MicState } from '../../data/useMicrophone';
import type { Setback } from '../../logic/spokenAnswer';

const CAPTIONS = {
  resting: 'mic.resting',
  failed: 'mic.resting',
  opening: 'voice:status.connecting',
  live: 'mic.live',
} as const;

interface MicPanelProps {
  state: MicState;
  lang: LangCode;
  onTap: () => void;
}

export function MicPanel({ state, lang, onTap }: MicPanelProps) {
  const { t } = useTranslation(['lessons', 'voice']);
  const offlineReason = useOfflineReason();
  const isLive = state.status === 'live';

  return (
    <>
      <View role="group" aria-label={t('mic.title')} style={styles.panel}>
        {isLive && state.words !== '' && (
          <Text centered variant="subheading" tone="info" lang={lang}>
            {state.words}
          </Text>
        )}
        <MicControl
          label={t(isLive ? 'voice:mic.send' : 'mic.start')}
          gesture={{ onTap }}
          isLive={isLive}
          level={isLive ? state.level : 0}
          disabled={offlineReason !== undefined}
        />
        <Text centered role="status" variant="small" tone="quiet">
          {offlineReason ?? t(CAPTIONS[state.status])}
        </Text>
      </View>
      {state.status === 'failed' && <ErrorNotice error={state.error} />}
      {state.status === 'resting' && state.setback && (
        <SetbackNotice setback={state.setback} lang={lang} />
      )}
    </>
  );
}

function SetbackNotice({ setback, lang }: { setback: Setback; lang: LangCode }) {
  const { t } = useTranslation(['lessons', 'voice', 'common']);
  const isWordedForLessons =
    setback === 'nothingHeard' ||
    setback === 'interrupted' ||
    setback === 'denied' ||
    setback === 'noCredit';
  const message = isWordedForLessons
    ? t(`mic.${setback}`)
    : t(`voice:obstacles.${setback}.message`, { language: t(`common:languages.${lang}`) });

  return (
    <>
      <Notice tone="warning" icon="mic-off-outline" message={message} />
      {setback === 'denied' && <MicSettingsButton />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', gap: space.xl },
});
