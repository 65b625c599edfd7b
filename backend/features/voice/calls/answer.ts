import { takeTurn, type Session } from '@/backend/features/tutor';
import { toRefusal, type Platform } from '@/backend/platform';
import type { Profile } from '@/schemas/accounts';
import type { RefusalBody } from '@/schemas/refusal';
import type { Turn } from '@/schemas/tutor';
import type { SpokenWords } from '@/schemas/voice';

import { createUtterance, type Utterance } from '../speech/utterance';

type Outcome =
  | { status: 'saved'; turn: Turn }
  | { status: 'failed'; refusal: RefusalBody }
  | { status: 'abandoned' };

/** Wren's answer to words that may not be the whole turn yet. It is saved only once confirmed. */
export interface Answer extends SpokenWords {
  speech: Utterance;
  outcome: Promise<Outcome>;
  confirm(): void;
  abandon(): void;
}

interface Question {
  learner: Profile;
  session: Session;
  words: SpokenWords;
  /** An earlier turn that must reach the transcript first. */
  after: Answer | undefined;
}

export function prepareAnswer(platform: Platform, question: Question): Answer {
  const { learner, session, words, after } = question;
  const speech = createUtterance(platform, session.lang);
  const abandoning = new AbortController();
  const { signal } = abandoning;
  let confirm = () => {};
  const confirmed = new Promise<void>((resolve) => (confirm = resolve));

  async function answer(): Promise<Outcome> {
    await after?.outcome;
    let spokenLength = 0;
    const turn = await takeTurn(platform, learner, {
      sessionId: session.id,
      clientId: words.turnId,
      text: words.text,
      inputMode: 'spoken',
      paidWith: 'seconds',
      mayReplace: true,
      signal,
      confirmed,
      onDelta(text) {
        spokenLength += text.length;
        speech.write(text);
      },
    });

    // A turn that was saved before a drop comes back whole, with no deltas.
    speech.write(turn.reply.slice(spokenLength));
    if (turn.howToSay) speech.write(` ${turn.howToSay}`);
    speech.end();
    return { status: 'saved', turn };
  }

  function fail(error: unknown): Outcome {
    speech.stop();
    if (signal.aborted) return { status: 'abandoned' };
    return { status: 'failed', refusal: toRefusal(error, platform.logger).body };
  }

  const outcome = answer().catch(fail);
  platform.inBackground(outcome);

  return {
    ...words,
    speech,
    outcome,
    confirm,
    abandon() {
      speech.stop();
      abandoning.abort();
    },
  };
}
