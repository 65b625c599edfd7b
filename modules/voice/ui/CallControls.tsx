import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/IconButton';
import { SegmentedSwitch } from '@/components/SegmentedSwitch';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import { useOfflineReason } from '@/hooks/useOfflineReason';

import { chosenMicMode } from '../data/useCall';
import type { Call } from '../logic/call';
import { MIC_MODES } from '../logic/state';
import { CallMic } from './CallMic';

export function CallControls({ call }: { call: Call }) {
  const { t } = useTranslation('voice');
  const status = useStore(call.store, (state) => state.phase.status);
  const mode = useStore(call.store, (state) => state.mode);
  const isInCall = useStore(call.store, (state) => state.session !== null) && status !== 'ending';
  const offlineReason = useOfflineReason();

  const whyNotNow = status === 'ready' ? offlineReason : undefined;
  const shownStatus = status === 'blocked' || status === 'failed' ? 'paused' : status;
  if (shownStatus === 'preparing' || shownStatus === 'ended') return null;

  return (
    <View style={styles.controls}>
      <Text centered variant="small" weight="medium" tone="quiet">
        {whyNotNow ?? t(`status.${shownStatus}`)}
      </Text>
      <View style={styles.buttons}>
        <SideButton
          icon="bulb-outline"
          tone="brand"
          label={t('hint')}
          disabled={!isInCall}
          onPress={call.openHints}
        />
        <CallMic call={call} disabled={whyNotNow !== undefined} />
        <SideButton
          icon="call-outline"
          tone="danger"
          style={styles.receiverDown}
          label={t('hangUp')}
          disabled={!isInCall}
          onPress={call.hangUp}
        />
      </View>
      <SegmentedSwitch
        label={t('modes.label')}
        choices={MIC_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
        value={mode}
        onChange={(chosen) => void chosenMicMode.set(chosen)}
      />
    </View>
  );
}

function SideButton(props: ComponentProps<typeof IconButton>) {
  return (
    <View style={styles.side}>
      <IconButton variant="tinted" size={56} {...props} />
      <Text aria-hidden inBar centered variant="caption" weight="medium" tone="quiet">
        {props.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.lg },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  receiverDown: { transform: [{ rotate: '135deg' }] },
  side: { flex: 1, alignItems: 'center', gap: space.xs },
});
