import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { space, type Tone } from '@/config/theme';
import { useErrorText } from '@/hooks/useErrorText';
import { useTheme } from '@/hooks/useTheme';
import { toFailure } from '@/lib/api';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { NextStep } from './Notice';
import { Text } from './Text';

export function LoadingState() {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  return (
    <View style={styles.centered}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={colors.accent} />
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: NextStep;
  /** Further steps, below the action. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action, children }: EmptyStateProps) {
  return (
    <View style={styles.centered}>
      <IconTile icon={icon} tone={tone} size={72} />
      <View role="status" style={styles.words}>
        <Text centered variant="heading" headingLevel={2}>
          {title}
        </Text>
        <Text centered tone="quiet">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation('common');
  const errorText = useErrorText();
  const retry = { label: t('retry'), onPress: onRetry };

  if (toFailure(error).kind === 'unreachable') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
        action={retry}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('states.errorTitle')}
      message={errorText(error)}
      action={retry}
    />
  );
}

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  words: { gap: space.sm, width: '100%', maxWidth: 320 },
});
