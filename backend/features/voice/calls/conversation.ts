import type { Session } from '@/backend/features/tutor';
import type { Platform } from '@/backend/platform';
import type { Connection } from '@/backend/realtime';
import type { SpokenWords } from '@/schemas/voice';

import { claimDraft, claimTurn, endWait, refundTurn } from '../meter/turns';
import type { SpeechOutlet } from '../speech/outlet';
import { prepareAnswer, type Answer } from './answer';

/** The turns of one call on one socket. All that outlives the socket is in PostgreSQL. */
export interface Conversation {
  session: Session;
  draft(words: SpokenWords): Promise<void>;
  answer(words: SpokenWords, clientId: string): Promise<void>;
  /** Drops the draft. A turn that was taken is still finished and saved, unspoken. */
  fallSilent(): void;
  /** Resolves once the latest turn has been saved, or has failed. */
  settled: () => Promise<unknown>;
}

interface ConversationOptions {
  connection: Connection;
  session: Session;
  outlet: SpeechOutlet;
}

function isAnswerTo(answer: Answer | undefined, { turnId, text }: SpokenWords): answer is Answer {
  return answer?.turnId === turnId && answer.text === text;
}

export function createConversation(
  platform: Platform,
  { connection, session, outlet }: ConversationOptions
): Conversation {
  let drafted: Answer | undefined;
  let latest: Answer | undefined;
  let beforeLatest: Answer | undefined;

  function prepare(words: SpokenWords): Answer {
    if (isAnswerTo(drafted, words)) return drafted;
    dropDraft();
    const after = latest?.turnId === words.turnId ? beforeLatest : latest;
    return prepareAnswer(platform, { learner: connection.learner, session, words, after });
  }

  function dropDraft(): void {
    drafted?.abandon();
    drafted = undefined;
  }

  async function reportOutcome(answer: Answer, clientId: string): Promise<void> {
    const outcome = await answer.outcome;
    if (outcome.status === 'saved') {
      connection.send({ type: 'voice.answered', clientId, turn: outcome.turn });
    } else if (outcome.status === 'failed') {
      await refundTurn(platform, connection);
      connection.send({ type: 'voice.unanswered', clientId, refusal: outcome.refusal });
    }
  }

  return {
    session,
    settled: async () => latest?.outcome,

    fallSilent() {
      dropDraft();
      latest?.speech.stop();
    },

    async draft(words) {
      await claimDraft(platform, connection);
      drafted = prepare(words);
    },

    async answer(words, clientId) {
      await claimTurn(platform, connection);
      const answer = prepare(words);
      if (latest?.turnId === words.turnId) latest.abandon();
      else beforeLatest = latest;
      latest = answer;
      drafted = undefined;

      answer.confirm();
      const onAudible = () => platform.inBackground(endWait(platform, connection));
      outlet.play(answer.speech, clientId, onAudible);
      platform.inBackground(reportOutcome(answer, clientId));
    },
  };
}
