import { View } from 'react-native';

import { radius } from '@/config/theme';
import { themedStyles } from '@/hooks/useTheme';

import { ListRow, type ListRowProps } from './ListRow';
import { Motion } from './Motion';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

interface ToggleRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one large target with one name. */
export function ToggleRow({ value, onChange, ...row }: ToggleRowProps) {
  const styles = useStyles();
  const slide = { transform: [{ translateX: value ? THUMB_TRAVEL : 0 }] };

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Motion glideMs={150} style={[styles.thumb, slide]} />
        </View>
      }
      {...row}
    />
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  track: { padding: 2, borderRadius: radius.round, backgroundColor: colors.fieldEdge },
  trackOn: { backgroundColor: tones.brand.solid },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    borderRadius: radius.round,
    backgroundColor: colors.inverse,
  },
}));
