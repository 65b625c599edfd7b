import type { LangCode } from '@/domain/languages';
import { findListeningProblem } from '@/lib/speech/dictation';

import type { CallPorts, CallStore, Phase } from './state';

interface ReadinessCheck {
  store: CallStore;
  lang: LangCode;
  findVoicedLangs: () => Promise<LangCode[]>;
}

/** Finds out, before any second is charged, whether the learner and Wren could hear each other. */
export async function checkReadiness(
  ports: CallPorts,
  { store, lang, findVoicedLangs }: ReadinessCheck
): Promise<Phase> {
  const obstacle = await findListeningProblem(ports);
  if (obstacle) return { status: 'blocked', obstacle };

  const isVoicedByServer = (await findVoicedLangs()).includes(lang);
  if (isVoicedByServer || store.getState().voice === 'captions') return { status: 'ready' };

  store.setState({ voice: 'device' });
  const hasVoice = await ports.speaker.hasVoice(lang);
  return hasVoice ? { status: 'ready' } : { status: 'blocked', obstacle: 'noVoice' };
}
