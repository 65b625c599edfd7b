import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { space, TOUCH_TARGET } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { countCharacters, tidyText } from '@/domain/text';

import { sendOnEnter } from './browserKeys';
import { CharacterCount } from './CharacterCount';
import { ChipRow } from './ChipGroup';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Text } from './Text';

interface ComposerProps {
  ref?: Ref<TextInput>;
  value: string;
  onChangeText: (draft: string) => void;
  /** Gets tidied text of a legal length. Clearing the draft is up to the caller. */
  onSend: (text: string) => void;
  maxCharacters: number;
  placeholder: string;
  lang?: LangCode;
  /** Like `busy`, it stops sending and never typing. */
  disabled?: boolean;
  busy?: boolean;
  /** Chips on one line above the input. */
  pills?: ReactNode;
}

/**
 * Goes in a Screen's footer. Keep the draft in a component that does not also render the messages,
 * so that typing does not draw them again.
 */
export function Composer(props: ComposerProps) {
  const { onSend, maxCharacters, disabled, busy, pills, ...input } = props;
  const { t } = useTranslation('common');
  const text = tidyText(input.value);
  const used = countCharacters(text);
  const isTooLong = used > maxCharacters;
  const canSend = used > 0 && !isTooLong && !disabled && !busy;

  function send() {
    if (canSend) onSend(text);
  }

  return (
    <View style={styles.composer}>
      {Boolean(pills) && (
        <View style={styles.pills}>
          <ChipRow scroll label={t('composer.suggestions')}>
            {pills}
          </ChipRow>
        </View>
      )}
      <View style={styles.line}>
        <Input
          multiline
          aria-label={t('composer.message')}
          invalid={isTooLong}
          style={styles.input}
          {...sendOnEnter(send)}
          {...input}
        />
        <IconButton
          variant="solid"
          tone="brand"
          icon="arrow-up-outline"
          label={t('composer.send')}
          disabled={!canSend}
          busy={busy}
          onPress={send}
        />
      </View>
      {used > 0 && (
        <View style={styles.line}>
          <Text role="status" variant="caption" tone="danger" style={styles.excess}>
            {isTooLong && t('composer.tooLong', { count: used - maxCharacters })}
          </Text>
          <CharacterCount used={used} max={maxCharacters} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: space.xs },
  pills: { marginHorizontal: -space.gutter, marginBottom: space.xs },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: { flex: 1, minWidth: 0, paddingVertical: 10, borderRadius: TOUCH_TARGET / 2 },
  excess: { flex: 1 },
});
