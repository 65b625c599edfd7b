import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone } from '@/config/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface NextStep {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: NextStep;
}

export function Notice({ message, tone = 'info', icon, action }: NoticeProps) {
  const { tones } = useTheme();
  const isError = tone === 'danger';
  const usualIcon = isError ? 'alert-circle-outline' : 'information-circle-outline';
  useAnnouncement(isError ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <View role={isError ? 'alert' : 'status'} style={styles.statement}>
        <Icon name={icon ?? usualIcon} tone={tone} />
        <Text variant="small" tone={tone} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button compact variant="plain" tone={tone} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.md,
  },
  statement: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
  },
  message: { flex: 1 },
});
