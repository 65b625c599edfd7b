import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/config/theme';

import { Chip } from './Chip';
import { toggled, type Choice } from './choices';

interface RowProps {
  /** Not shown: it names the group for screen readers. */
  label: string;
  /** Keeps to one line that scrolls from edge to edge, instead of wrapping. */
  scroll?: boolean;
}

interface ChipRowProps extends RowProps {
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipRow({ label, scroll, role = 'group', children }: ChipRowProps) {
  const row = (
    <View
      role={role}
      aria-label={label}
      style={[styles.row, scroll ? styles.line : styles.wrapped]}
    >
      {children}
    </View>
  );
  if (!scroll) return row;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {row}
    </ScrollView>
  );
}

interface ChipGroupProps<Value> extends RowProps {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value>({ choices, value, onChange, ...row }: ChipGroupProps<Value>) {
  return (
    <ChipRow role="radiogroup" {...row}>
      {choices.map(({ value: offered, ...chip }) => (
        <Chip
          key={String(offered)}
          role="radio"
          selected={offered === value}
          onPress={() => onChange(offered)}
          {...chip}
        />
      ))}
    </ChipRow>
  );
}

interface MultiChipGroupProps<Value> extends RowProps {
  choices: readonly Choice<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChipGroup<Value>(props: MultiChipGroupProps<Value>) {
  const { choices, values, onChange, ...row } = props;
  return (
    <ChipRow {...row}>
      {choices.map(({ value, ...chip }) => (
        <Chip
          key={String(value)}
          selected={values.includes(value)}
          onPress={() => onChange(toggled(values, value))}
          {...chip}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  line: { paddingHorizontal: space.gutter, paddingVertical: 2 },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
