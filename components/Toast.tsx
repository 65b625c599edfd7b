import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { column, radius, shadows, space } from '@/config/theme';
import { systemClock } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { themedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Motion } from './Motion';
import { Text } from './Text';

const SHOWN_FOR_MS = 4 * SECOND_MS;
export const BELOW_HEADER = 64;

const ICONS = {
  brand: 'checkmark-circle-outline',
  info: 'information-circle-outline',
  danger: 'alert-circle-outline',
} as const;

interface Toast {
  message: string;
  tone: keyof typeof ICONS;
}

const useToast = create<{ toast?: Toast }>(() => ({}));

/** A passing word on something that happened. It replaces the one before. */
export function showToast(message: string, tone: Toast['tone'] = 'brand'): void {
  useToast.setState({ toast: { message, tone } });
}

/** Mounted once, above the navigator. Touches pass through it. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast } = useToast();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    return systemClock.after(SHOWN_FOR_MS, () => useToast.setState({ toast: undefined }));
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { top: insets.top + BELOW_HEADER }]}>
      {toast && (
        <Motion effect="dropIn" style={styles.toast}>
          <Icon name={ICONS[toast.tone]} tone={toast.tone} />
          <Text variant="small" weight="medium" style={styles.message}>
            {toast.message}
          </Text>
        </Motion>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  host: {
    ...column,
    position: 'absolute',
    alignItems: 'center',
    paddingHorizontal: space.gutter,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
}));
