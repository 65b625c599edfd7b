import { useRouter } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useSession } from '@/state/session';

import { stageOf } from '../logic/stage';

const FIRST_SCREENS = {
  signedOut: '/welcome',
  suspended: '/suspended',
  onboarding: '/onboarding',
  inside: '/',
} as const;

export function GoHomeButton({ variant }: Pick<ComponentProps<typeof Button>, 'variant'>) {
  const { t } = useTranslation('shell');
  const router = useRouter();
  const home = FIRST_SCREENS[useSession(stageOf)];
  return <Button variant={variant} label={t('goHome')} onPress={() => router.dismissTo(home)} />;
}
