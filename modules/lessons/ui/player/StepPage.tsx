import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

import { DeleteModuleButton } from '../DeleteModuleButton';
import type { StepProps } from '../ModelAnswer';
import { CompletionBar } from '../CompletionBar';

interface StepPageProps extends StepProps {
  children: ReactNode;
  footer?: ReactNode;
}

/** What stays in place through a step: the progress, and the task. */
export function StepPage({ module, step, footer, children }: StepPageProps) {
  const { t } = useTranslation('lessons');
  return (
    <Screen
      title={module.situation}
      subtitle={t('player.step', { number: module.currentStep + 1, total: module.stepCount })}
      backTo="/lessons"
      right={<DeleteModuleButton module={module} />}
      footer={footer}
    >
      <CompletionBar module={module} />
      <Text variant="heading" headingLevel={2} lang={module.promptLang}>
        {step.prompt}
      </Text>
      {children}
    </Screen>
  );
}
