import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import { themedStyles } from '@/hooks/useTheme';

import { useDevAnswer } from './useDevAnswer';

export function StandInLabel({ isTutorInView }: { isTutorInView: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { data: info } = useDevAnswer<{ tutorIsStandIn: boolean }>('/dev/info');

  if (!isTutorInView || !info?.tutorIsStandIn) return null;
  return (
    <View role="complementary" style={[styles.band, { paddingTop: insets.top + space.xs }]}>
      <Text inBar centered variant="caption" tone="neutral">
        Stand-in tutor. Set TUTOR_URL for a real model.
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  band: { padding: space.xs, backgroundColor: colors.fill },
}));
