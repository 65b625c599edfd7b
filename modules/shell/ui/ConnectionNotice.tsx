import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/Notice';
import { column, radius, shadows, space } from '@/config/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { themedStyles } from '@/hooks/useTheme';
import { useConnectivity } from '@/state/connectivity';

const ICONS = {
  offline: 'cloud-offline-outline',
  slow: 'hourglass-outline',
  failing: 'alert-circle-outline',
} as const;

/** Floats in a band of its own above the screen, so that it can cover no control. */
export function ConnectionNotice() {
  const styles = useStyles();
  const { t } = useTranslation('shell');
  const insets = useSafeAreaInsets();
  const connectivity = useConnectivity();
  const notice =
    connectivity === 'online'
      ? undefined
      : { icon: ICONS[connectivity], message: t(`connection.${connectivity}`) };
  useAnnouncement(notice?.message);

  if (!notice) return null;
  return (
    <View style={[styles.band, { paddingTop: insets.top + space.sm }]}>
      <View style={styles.card}>
        <Notice tone="warning" {...notice} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  band: { paddingHorizontal: space.md, paddingBottom: space.sm, backgroundColor: colors.card },
  card: { ...column, borderRadius: radius.md, boxShadow: shadows.card },
}));
