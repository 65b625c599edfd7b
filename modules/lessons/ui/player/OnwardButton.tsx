import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ButtonVariant } from '@/components/Button';

import type { StepProps } from '../ModelAnswer';
import { MoveButton } from '../MoveButton';

interface OnwardButtonProps extends StepProps {
  variant: ButtonVariant;
  style?: StyleProp<ViewStyle>;
}

/** The free way on from a step: to its target, and from there to the next step. */
export function OnwardButton({ step, ...button }: OnwardButtonProps) {
  const { t } = useTranslation('lessons');
  if (step.target === undefined) {
    return <MoveButton move="reveal" label={t('player.reveal')} {...button} />;
  }

  const isLast = step === button.module.steps.at(-1);
  return <MoveButton move="next" label={t(isLast ? 'player.finish' : 'player.next')} {...button} />;
}
