import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { column, space, TOUCH_TARGET } from '@/config/theme';
import { useGoBack } from '@/hooks/useGoBack';

import { FIRST_STEPS } from '../../logic/onboardingSteps';
import { SignOutDialog } from '../SignOutDialog';

export function StepProgress({ number }: { number: number }) {
  const { t } = useTranslation(['accounts', 'common']);
  const goBack = useGoBack(`/onboarding?step=${number - 1}`);
  const [isLeaving, setLeaving] = useState(false);
  const total = FIRST_STEPS.length;
  // Before the first step there is only the sign-in, which may have been with the wrong address.
  const isFirst = number === 1;

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={isFirst ? t('signOut.action') : t('common:back')}
        onPress={isFirst ? () => setLeaving(true) : goBack}
        style={styles.back}
      >
        <Icon name={isFirst ? 'close-outline' : 'arrow-back-outline'} tone="inverse" size={24} />
      </Touchable>
      <View style={styles.track}>
        <ProgressBar inverse label={t('onboarding.progress')} fraction={number / total} />
      </View>
      <Text variant="small" weight="semibold" tone="inverse">
        {t('onboarding.step', { number, total })}
      </Text>
      <SignOutDialog isOpen={isLeaving} onCancel={() => setLeaving(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.gutter,
  },
  back: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { flex: 1, marginLeft: space.xs, marginRight: space.md },
});
