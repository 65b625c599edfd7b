import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FeatureCard } from '@/components/FeatureCard';
import { useOfflineReason } from '@/hooks/useOfflineReason';

const PRACTICE = {
  chat: { href: '/chat', icon: 'chatbubble-ellipses-outline', tone: 'info' },
  voice: { href: '/voice', icon: 'mic-outline', tone: 'brand' },
  lessons: { href: '/lessons', icon: 'book-outline', tone: 'warning' },
  partner: { href: '/match', icon: 'person-outline', tone: 'warning' },
  rooms: { href: '/rooms', icon: 'people-outline', tone: 'info' },
} as const;

export function PracticeCard({ kind, tag }: { kind: keyof typeof PRACTICE; tag?: string }) {
  const { t } = useTranslation('home');
  const router = useRouter();
  const offlineReason = useOfflineReason();
  const { href, ...look } = PRACTICE[kind];

  return (
    <FeatureCard
      title={t(`practice.${kind}.title`)}
      description={offlineReason ?? t(`practice.${kind}.description`)}
      tag={tag}
      disabled={offlineReason !== undefined}
      onPress={() => router.navigate(href)}
      {...look}
    />
  );
}
