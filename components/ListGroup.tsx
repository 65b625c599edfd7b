import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { space } from '@/config/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Card } from './Card';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** Rows on one card, with a line between each and the next. */
export function ListGroup({ title, children }: ListGroupProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text
          variant="caption"
          weight="semibold"
          tone="quiet"
          headingLevel={2}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: { gap: space.sm },
  title: { paddingHorizontal: space.xs, textTransform: 'uppercase' },
  card: { gap: 0, padding: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
}));
