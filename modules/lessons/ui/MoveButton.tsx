import type { ComponentProps } from 'react';

import { Button } from '@/components/Button';
import { showToast } from '@/components/Toast';
import { useErrorText } from '@/hooks/useErrorText';
import { useOfflineReason } from '@/hooks/useOfflineReason';
import type { LessonModule } from '@/schemas/lessons';

import { useMove, type Move } from '../data/modules';

interface MoveButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  move: Move;
  module: LessonModule;
}

export function MoveButton({ move, module, ...button }: MoveButtonProps) {
  const errorText = useErrorText();
  const isOffline = useOfflineReason() !== undefined;
  const { mutate, isPending } = useMove(move, module);
  const onError = (error: unknown) => showToast(errorText(error), 'danger');

  return (
    <Button
      busy={isPending}
      disabled={isOffline}
      onPress={() => mutate(undefined, { onError })}
      {...button}
    />
  );
}
