import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { scalable } from '@/components/typography';
import { space } from '@/config/theme';

const MIN_TILE_WIDTH = 128;

/** Two columns, or one where large text needs the room. */
export function TileGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

export function Tile({ label, children }: { label: string; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = scalable(MIN_TILE_WIDTH * fontScale);

  return (
    <Card role="group" aria-label={label} style={[styles.tile, { flexBasis }]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '40%',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
});
