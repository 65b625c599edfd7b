import { View } from 'react-native';

import { radius, space } from '@/config/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Figure {
  icon: IconName;
  label: string;
  /** Missing while it loads. */
  value?: string;
}

/** Panels side by side on a Hero, each with one number. */
export function HeroFigures({ figures }: { figures: Figure[] }) {
  const styles = useStyles();
  return (
    <View style={styles.figures}>
      {figures.map(({ icon, label, value }) => (
        <View
          key={label}
          role="group"
          aria-label={label}
          aria-busy={value === undefined}
          style={styles.figure}
        >
          <View style={styles.label}>
            <Icon name={icon} tone="inverse" size={16} />
            <Text variant="small" tone="inverse" style={styles.words}>
              {label}
            </Text>
          </View>
          <Text variant="heading" weight="bold" tone="inverse">
            {value ?? '–'}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '45%',
    gap: 2,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.veil,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
}));
