import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { trpc } from '@/state/server';

import { useAnswering } from '../../data/useAnswering';
import type { StepProps } from '../ModelAnswer';
import { Checking } from './Checking';
import { Feedback } from './Feedback';
import { Question } from './Question';

export function Player(props: StepProps) {
  const { id, currentStep: step } = props.module;
  const answering = useAnswering(props.module, props.step);

  // The answer would open the session too, but the time spent on it would then not count.
  const { mutate: openSession } = useMutation(trpc.lessons.open.mutationOptions());
  useEffect(() => openSession({ id, step }), [openSession, id, step]);

  switch (answering.status) {
    case 'composing':
      return <Question composing={answering} {...props} />;
    case 'checking':
      return <Checking answer={answering.answer} {...props} />;
    case 'reviewing':
      return <Feedback onTryAgain={answering.tryAgain} {...props} />;
  }
}
