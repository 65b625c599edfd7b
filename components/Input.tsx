import { useState, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { radius, space } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { useInterfaceLang } from '@/state/interfaceLang';

import { fontStyle } from './typography';

export interface InputProps extends Omit<TextInputProps, 'maxLength'> {
  ref?: Ref<TextInput>;
  /** The language that is expected to be typed. */
  lang?: LangCode;
  invalid?: boolean;
}

// A phone's multiline input grows with its text. A browser's has to be asked to.
const growWithText: object | undefined = Platform.select({ web: { fieldSizing: 'content' } });

/** The bare box that TextField and Composer are built on. */
export function Input({ lang, invalid, style, onFocus, onBlur, ...rest }: InputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { lang: interfaceLang } = useInterfaceLang();
  const [isFocused, setFocused] = useState(false);

  return (
    <TextInput
      {...{ lang }}
      aria-invalid={invalid}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.quiet}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        fontStyle(lang ?? interfaceLang, 'body'),
        rest.multiline && [styles.multiline, growWithText],
        isFocused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  input: {
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
    color: colors.body,
  },
  multiline: { maxHeight: 140, textAlignVertical: 'top' },
  focused: {
    borderColor: tones.brand.solid,
    outlineColor: tones.brand.solid,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: tones.danger.solid, outlineColor: tones.danger.solid },
}));
