import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SegmentedSwitch } from '@/components/SegmentedSwitch';
import { Text } from '@/components/Text';
import { space, type Tone } from '@/config/theme';
import { useOfflineReason } from '@/hooks/useOfflineReason';

import { chosenMicMode } from '../data/useCall';
import type { Call } from '../logic/call';
import { MIC_MODES } from '../logic/state';
import { CallMic } from './CallMic';
import { CallNotice } from './CallNotice';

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
      <CallNotice call={call} />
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

interface SideButtonProps {
  icon: IconName;
  tone: Tone;
  label: string;
  disabled: boolean;
  onPress: () => void;
}

function SideButton(props: SideButtonProps) {
  return (
    <View style={styles.side}>
      <IconButton variant="tinted" size={56} {...props} />
      <Text aria-hidden centered variant="caption" weight="medium" tone="quiet">
        {props.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.md },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  side: { flex: 1, alignItems: 'center', gap: space.xs },
});
