import { useTranslation } from 'react-i18next';

import { isAtMost } from '@/domain/levels';
import { PhraseCard } from '@/modules/tutor';
import type { LessonModule, LessonStep } from '@/schemas/lessons';
import { hasReadings } from '@/schemas/lineHelp';

export interface StepProps {
  module: LessonModule;
  step: LessonStep;
}

/** The step's target, once the server has given it. Beginners get its reading unasked. */
export function ModelAnswer({ module, step, onConsult }: StepProps & { onConsult?: () => void }) {
  const { t } = useTranslation('lessons');
  if (step.target === undefined) return null;

  return (
    <PhraseCard
      title={t('player.modelAnswer')}
      lineId={step.id}
      text={step.target}
      lang={module.lang}
      startsWithReading={hasReadings(module.lang) && isAtMost(module.level, 'A2')}
      onConsult={onConsult}
    />
  );
}
