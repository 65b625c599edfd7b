import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { LoneScreen } from '@/components/Screen';
import { EmptyState } from '@/components/ScreenStates';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import { useProfile } from '@/hooks/useProfile';
import { api } from '@/state/server';
import { setProfile } from '@/state/session';

import { SignOutDialog } from './SignOutDialog';

export function SuspendedScreen() {
  const { t } = useTranslation(['accounts', 'common']);
  const { email, suspensionReason } = useProfile();
  const check = useMutation({ mutationFn: () => api.profile.get.query(), onSuccess: setProfile });
  const [isLeaving, setLeaving] = useState(false);

  return (
    <LoneScreen
      title={t('common:appName')}
      footer={
        <>
          <ErrorNotice error={check.error} />
          {check.data?.status === 'suspended' && <Notice message={t('suspended.unchanged')} />}
          <Button
            variant="outline"
            tone="neutral"
            label={t('suspended.check')}
            busy={check.isPending}
            onPress={check.mutate}
          />
          <Button label={t('signOut.action')} onPress={() => setLeaving(true)} />
        </>
      }
    >
      <EmptyState
        icon="lock-closed-outline"
        tone="danger"
        title={t('suspended.title')}
        message={t('suspended.message', { email })}
      >
        {suspensionReason !== null && (
          <Card style={{ alignSelf: 'stretch', gap: space.xs }}>
            <Text variant="small" tone="quiet">
              {t('suspended.reason')}
            </Text>
            <Text>{suspensionReason}</Text>
          </Card>
        )}
      </EmptyState>
      <SignOutDialog isOpen={isLeaving} onCancel={() => setLeaving(false)} />
    </LoneScreen>
  );
}
