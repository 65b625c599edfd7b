import { keepUnanswered, type Session } from '@/backend/features/tutor';
import type { Platform } from '@/backend/platform';
import type { Connection } from '@/backend/realtime';
import type { SpokenWords } from '@/schemas/voice';

/** Saves the words that a call ended on, in the order spoken. */
export function createKeeper(platform: Platform, connection: Connection) {
  let latest = Promise.resolve();

  async function save(session: Session, { turnId, text }: SpokenWords): Promise<void> {
    const isKept = await keepUnanswered(platform, session, { clientId: turnId, text });
    if (isKept) connection.send({ type: 'voice.kept', sessionId: session.id });
  }

  return {
    /** Waits for the turn that Wren is `answering`, which may turn out to hold the words. */
    keep(session: Session, words: SpokenWords, answering: Promise<unknown> | undefined): void {
      latest = Promise.allSettled([answering, latest]).then(() => save(session, words));
      platform.inBackground(latest);
    },
    settled: () => Promise.allSettled([latest]),
  };
}
