import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import { useStoredValue } from '@/state/accountStorage';

import { onboardingDraft } from '../../data/onboardingDraft';
import { useSaveProfile } from '../../data/profileChanges';
import { FIRST_STEPS, stepToShow } from '../../logic/onboardingSteps';
import { useProfileForm } from '../fields/useProfileForm';
import { GradientPage } from '../GradientPage';
import { StepProgress } from './StepProgress';
import { STEP_FIELDS } from './steps';

/** Each step of Onboarding is a page of its own, so that every kind of Back returns one step. */
export function FirstStepsScreen() {
  const { t } = useTranslation(['accounts', 'common']);
  const router = useRouter();
  const params = useLocalSearchParams<{ step?: string }>();
  const draft = useStoredValue(onboardingDraft);
  const [step] = useState(() => stepToShow(Number(params.step), draft));
  const form = useProfileForm(
    draft,
    (changes) => void onboardingDraft.set({ ...draft, ...changes })
  );
  const save = useSaveProfile();
  const Fields = STEP_FIELDS[step.name];
  const isLast = step.number === FIRST_STEPS.length;

  function advance() {
    if (!form.passes(step.fields)) return;
    if (isLast) save.mutate(draft);
    else router.push(`/onboarding?step=${step.number + 1}`);
  }

  return (
    <GradientPage
      gradient="violet"
      header={<StepProgress number={step.number} />}
      footer={
        <>
          <ErrorNotice error={form.choiceProblem ?? save.error} />
          <Button
            variant="inverse"
            tone="plan"
            label={isLast ? t('onboarding.finish') : t('common:continue')}
            busy={save.isPending}
            onPress={advance}
          />
        </>
      }
    >
      <View style={{ gap: space.xs }}>
        <Text variant="title" tone="inverse" headingLevel={1}>
          {t(`onboarding.${step.name}.title`)}
        </Text>
        <Text tone="inverse">{t(`onboarding.${step.name}.message`)}</Text>
      </View>
      <Fields {...form.fieldProps} />
    </GradientPage>
  );
}
