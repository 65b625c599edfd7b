import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ErrorNotice } from '@/components/ErrorNotice';
import { SayButton } from '@/components/SayButton';
import { LoadingState } from '@/components/ScreenStates';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { radius, space } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { themedStyles } from '@/hooks/useTheme';
import { useHints } from '@/modules/tutor';
import type { Hint } from '@/schemas/tutor';

import type { Call } from '../logic/call';

interface HintSheetProps {
  call: Call;
  sessionId: string;
}

export function HintSheet({ call, sessionId }: HintSheetProps) {
  const { t } = useTranslation('voice');
  const isOpen = useStore(call.store, (state) => state.areHintsOpen);

  return (
    <Sheet isOpen={isOpen} title={t('hints.title')} onClose={call.closeHints}>
      <Text variant="small" tone="quiet">
        {t('hints.free')}
      </Text>
      <HintList call={call} sessionId={sessionId} />
    </Sheet>
  );
}

function HintList({ call, sessionId }: HintSheetProps) {
  const { t } = useTranslation('common');
  const lineId = useStore(
    call.store,
    ({ exchanges }) => exchanges.findLast(({ saved }) => saved)?.saved?.[1].id
  );
  const hints = useHints(sessionId, lineId);
  const ask = useEffectEvent(() => {
    if (hints.status === 'unasked') hints.ask();
  });
  useEffect(() => ask(), [lineId]);

  if (hints.status === 'failed') {
    return <ErrorNotice error={hints.error} action={{ label: t('retry'), onPress: hints.ask }} />;
  }
  if (hints.status !== 'ready') return <LoadingState />;
  return hints.hints.map((hint) => <HintRow key={hint.text} lang={call.lang} {...hint} />);
}

function HintRow({ text, meaning, lang }: Hint & { lang: LangCode }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={text} style={styles.hint}>
      <View style={styles.words}>
        <Text weight="semibold" tone="heading" lang={lang}>
          {text}
        </Text>
        <Text variant="small" tone="quiet">
          {meaning}
        </Text>
      </View>
      <SayButton text={text} lang={lang} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  words: { flex: 1 },
}));
