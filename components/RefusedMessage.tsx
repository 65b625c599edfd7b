import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorText } from '@/hooks/useErrorText';
import type { RefusalBody } from '@/schemas/refusal';

import { Button } from './Button';
import { Text } from './Text';

interface RefusedMessageProps {
  refusal: RefusalBody;
  onDiscard: () => void;
  onRetry: () => void;
}

/** Goes under the bubble of a message that the server would not take. */
export function RefusedMessage({ refusal, onDiscard, onRetry }: RefusedMessageProps) {
  const { t } = useTranslation('common');
  const errorText = useErrorText();

  return (
    <>
      <Text role="alert" variant="caption" tone="danger" style={styles.reason}>
        {errorText(refusal)}
      </Text>
      <View style={styles.remedies}>
        <Button
          compact
          variant="plain"
          tone="neutral"
          label={t('discard.confirm')}
          onPress={onDiscard}
        />
        <Button compact variant="plain" label={t('retry')} onPress={onRetry} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { maxWidth: '80%', textAlign: 'right' },
  remedies: { flexDirection: 'row' },
});
