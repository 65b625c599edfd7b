import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, space, TOUCH_TARGET } from '@/config/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';

export function BalanceChip({
  voiceSeconds,
  messages,
}: {
  voiceSeconds: number;
  messages: number;
}) {
  const styles = useStyles();
  const { t } = useTranslation('home');
  const router = useRouter();
  const format = useFormat();
  const time = format.timer(voiceSeconds);

  return (
    <Touchable
      aria-label={t('balance', { time, count: messages })}
      onPress={() => router.push('/subscription')}
      style={styles.chip}
    >
      <Icon name="mic-outline" tone="plan" size={16} />
      <Text variant="small" weight="semibold" tone="plan">
        {time}
      </Text>
      <View style={styles.divider} />
      <Icon name="chatbubble-outline" tone="plan" size={16} />
      <Text variant="small" weight="semibold" tone="plan">
        {format.number(messages)}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: tones.plan.tint,
  },
  divider: {
    width: 1,
    height: 16,
    marginHorizontal: space.xs,
    backgroundColor: colors.fieldEdge,
    opacity: 0.5,
  },
}));
