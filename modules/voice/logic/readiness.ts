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

  // Asked in any case, so that the device is ready to take over from a server that fails.
  const deviceHasVoice = ports.speaker.hasVoice(lang);
  const isVoicedByServer = (await findVoicedLangs()).includes(lang);
  if (isVoicedByServer || store.getState().voice === 'captions') return { status: 'ready' };

  store.setState({ voice: 'device' });
  return (await deviceHasVoice) ? { status: 'ready' } : { status: 'blocked', obstacle: 'noVoice' };
}
