import type { TutorModel } from '@/backend/ports/tutorModel';

import { askForOutput } from './askForOutput';
import { closeIfLooping } from './loop';
import { readGrowingReply } from './reply';
import { readTurn, type TutorTurn } from './turnOutput';
import { turnPrompt, type TurnInput } from './turnPrompt';

interface TurnOptions extends TurnInput {
  /** Gets each new piece of the reply, as plain text. */
  onDelta?: (text: string) => void;
  signal?: AbortSignal;
}

/** One answer from Wren, to typed or spoken text. Throws a `ModelError` if there is none. */
export async function askForTurn(model: TutorModel, options: TurnOptions): Promise<TutorTurn> {
  const reveal = createRevealer(options.onDelta);
  const output = await askForOutput(model, turnPrompt(options), {
    onGrowth: (outputSoFar) => reveal(readGrowingReply(outputSoFar)),
    finishEarly: (outputSoFar) => closeIfLooping(outputSoFar, options),
    signal: options.signal,
  });

  const turn = readTurn(output, options);
  reveal(turn.reply);
  return turn;
}

function createRevealer(onDelta: TurnOptions['onDelta']) {
  let shown = '';
  return (reply: string): void => {
    if (reply === shown || !reply.startsWith(shown)) return;
    onDelta?.(reply.slice(shown.length));
    shown = reply;
  };
}
