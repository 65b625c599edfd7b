import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { WrenBubble } from '@/modules/tutor';

import { DeleteModuleButton } from '../DeleteModuleButton';
import type { StepProps } from '../ModelAnswer';
import { CompletionBar } from '../CompletionBar';

interface StepPageProps extends StepProps {
  children: ReactNode;
  footer?: ReactNode;
  onConsult?: () => void;
}

/** What stays in place through a step: the progress, and the task. */
export function StepPage({ module, step, footer, onConsult, children }: StepPageProps) {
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
      {module.promptLang === module.lang ? (
        <WrenBubble
          lineId={step.promptId}
          text={step.prompt}
          lang={module.lang}
          onConsult={onConsult}
        />
      ) : (
        <Text variant="heading" headingLevel={2} lang={module.promptLang}>
          {step.prompt}
        </Text>
      )}
      {children}
    </Screen>
  );
}
