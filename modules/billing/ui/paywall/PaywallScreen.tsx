import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { usePorts } from '@/lib/ports';

import { StoreNotice } from '../StoreNotice';
import { Shop } from './Shop';
import { Ticks } from './Ticks';

const BENEFITS = ['corrections', 'voice', 'hints'] as const;

export default function PaywallScreen() {
  const { t } = useTranslation('billing');
  const { billing } = usePorts();
  const router = useRouter();

  return (
    <Screen title={t('paywall.title')}>
      <Hero gradient="violet">
        <Text variant="title" tone="inverse" headingLevel={2}>
          {t('paywall.heading')}
        </Text>
        <Ticks inverse lines={BENEFITS.map((benefit) => t(`paywall.benefits.${benefit}`))} />
      </Hero>
      <StoreNotice />
      {billing && <Shop billing={billing} />}
      <Notice
        tone="brand"
        icon="people-outline"
        message={t('paywall.peopleAreFree')}
        action={{ label: t('paywall.openRooms'), onPress: () => router.dismissTo('/rooms') }}
      />
    </Screen>
  );
}
