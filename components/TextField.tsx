import { useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/config/theme';
import { countCharacters } from '@/domain/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { CharacterCount } from './CharacterCount';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface TextFieldProps extends Omit<InputProps, 'invalid'> {
  label: string;
  value: string;
  error?: string;
  /** Shows a counter. It does not stop the typing. */
  maxCharacters?: number;
}

export function TextField({ label, error, maxCharacters, ...input }: TextFieldProps) {
  const errorId = useId();
  const hasError = error !== undefined;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <Text variant="small" weight="medium" style={styles.label}>
          {label}
        </Text>
        {maxCharacters !== undefined && (
          <CharacterCount used={countCharacters(input.value.trim())} max={maxCharacters} />
        )}
      </View>
      <Input
        aria-label={label}
        aria-describedby={hasError ? errorId : undefined}
        invalid={hasError}
        {...input}
      />
      {hasError && (
        <Text id={errorId} role="alert" variant="small" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});
