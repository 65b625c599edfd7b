import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputKeyPressEvent } from 'react-native';
import OtpCells from 'react-native-otp-textinput';

import { fontStyle } from '@/components/typography';
import { radius, space } from '@/config/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { CODE_LENGTH } from '@/schemas/signIn';

import { afterTyping, withoutLastDigit, type CodeEntry } from '../../logic/codeEntry';

interface CodeCellsProps {
  code: string;
  invalid: boolean;
  onChange: (code: string) => void;
}

/**
 * The library draws the cells. What is typed is handled here, because by itself it keeps one digit
 * of a paste, accepts letters, and throws on Backspace in an empty cell.
 */
export function CodeCells({ code, invalid, onChange }: CodeCellsProps) {
  const styles = useStyles();
  const { colors, tones, scheme } = useTheme();
  const { t } = useTranslation('accounts');
  const cells = useRef<OtpCells>(null);
  const nextCell = useRef(0);
  const focusedCell = () => cells.current?.state.focusedInput ?? 0;

  function show(entry: CodeEntry) {
    nextCell.current = entry.cell;
    cells.current?.setValue(entry.code);
    if (entry.code !== code) onChange(entry.code);
  }

  function eraseFromEmptyCell({ nativeEvent }: TextInputKeyPressEvent) {
    const isEmpty = focusedCell() >= code.length;
    if (nativeEvent.key === 'Backspace' && isEmpty) show(withoutLastDigit(code));
  }

  return (
    <View role="group" aria-label={t('code.label')}>
      <OtpCells
        ref={cells}
        autoFocus
        selectTextOnFocus
        aria-label={t('code.digit')}
        inputCount={CODE_LENGTH}
        maxLength={undefined}
        maxFontSizeMultiplier={1.5}
        keyboardType="number-pad"
        keyboardAppearance={scheme}
        autoComplete="one-time-code"
        onChangeText={(text) => show(afterTyping({ code, cell: focusedCell() }, text))}
        onKeyPress={eraseFromEmptyCell}
        handleTextChange={() => cells.current?.inputs[nextCell.current]?.focus()}
        tintColor={invalid ? tones.danger.solid : tones.brand.solid}
        offTintColor={invalid ? tones.danger.solid : colors.fieldEdge}
        containerStyle={styles.cells}
        textInputStyle={styles.cell}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  cells: { gap: space.xs + 2 },
  cell: {
    ...fontStyle('en', 'title'),
    flex: 1,
    width: 0,
    height: 56,
    margin: 0,
    padding: 0,
    borderWidth: 1,
    borderBottomWidth: 1,
    borderRadius: radius.md,
    outlineColor: tones.brand.solid,
    color: colors.heading,
  },
}));
