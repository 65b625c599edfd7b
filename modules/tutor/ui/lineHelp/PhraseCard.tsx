import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import { themedStyles } from '@/hooks/useTheme';

import { useLineHelp } from '../../data/useLineHelp';
import { LineText } from './LineText';
import { LineTools, type LineOfWren } from './LineTools';

interface PhraseCardProps extends LineOfWren {
  title: string;
  startsWithReading?: boolean;
}

/** Words that Wren offers for the learner to say, with the same help as her own lines. */
export function PhraseCard({ title, startsWithReading, ...line }: PhraseCardProps) {
  const styles = useStyles();
  const aids = useLineHelp(line.lineId, startsWithReading);
  const { translation, reading } = aids;

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Text variant="caption" weight="medium" tone="quiet">
        {title}
      </Text>
      <LineText variant="subheading" text={line.text} lang={line.lang} reading={reading} />
      {translation.status === 'shown' && (
        <View style={styles.translation}>
          <Text selectable variant="small" tone="quiet" lang={translation.content.lang}>
            {translation.content.text}
          </Text>
        </View>
      )}
      <LineTools line={line} aids={aids} />
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: space.sm },
  translation: {
    paddingTop: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
}));
