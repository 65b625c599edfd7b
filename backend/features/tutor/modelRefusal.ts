import { Refusal, type Platform } from '@/backend/platform';
import { ModelError } from '@/backend/ports/tutorModel';

/** Waits for the model. Its failure is logged, and becomes a refusal that the learner can read. */
export async function refusingModelErrors<Answer>(
  { logger }: Platform,
  asking: Promise<Answer>,
  signal?: AbortSignal
): Promise<Answer> {
  try {
    return await asking;
  } catch (error) {
    signal?.throwIfAborted();
    if (!(error instanceof ModelError)) throw error;

    logger.warn({ error }, 'the tutor model failed');
    const reason = error.failure === 'busy' ? 'modelBusy' : 'modelFailed';
    throw new Refusal('SERVICE_UNAVAILABLE', `tutor:refusals.${reason}`);
  }
}
