import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Tag } from '@/components/Tag';
import { space } from '@/config/theme';
import { useFormat } from '@/hooks/useFormat';
import { useBalance } from '@/modules/billing';

import type { Call } from '../logic/call';

export function TimeLeft({ call }: { call: Call }) {
  const { t } = useTranslation('voice');
  const format = useFormat();
  const balance = useBalance();
  const credit = useStore(call.store, (state) =>
    state.phase.status === 'ended' ? null : state.credit
  );

  const seconds = credit?.remainingSeconds ?? balance?.voiceSeconds;
  if (seconds === undefined) return null;
  return (
    <View role="timer" style={styles.timer}>
      <Tag
        icon="time-outline"
        tone={credit?.isLow || seconds === 0 ? 'warning' : 'brand'}
        label={t('timeLeft', { time: format.timer(seconds) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ timer: { maxWidth: '40%', marginRight: space.xs } });
