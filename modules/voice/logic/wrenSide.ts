import type { Cancel } from '@/domain/clock';
import type { LangCode } from '@/domain/languages';
import type { ClipPlayer } from '@/lib/audio/clipPlayer';
import { cancelAll } from '@/lib/cancelAll';
import type { Speaker } from '@/lib/ports/speaker';
import { newSpeechId, playAnswer, sayLine, type SpeechOptions } from '@/lib/speech/wrenVoice';
import type { RefusalBody } from '@/schemas/refusal';

import { changeLast, wordsOf, type Exchange } from './exchanges';
import type { CallPorts, CallStore, Halt } from './state';

const TOO_SOON_RETRY_MS = 250;
const SILENT_SPEAKER: Speaker = { hasVoice: async () => true, say: async () => true, stop() {} };

interface WrenSideOptions {
  store: CallStore;
  lang: LangCode;
  player: ClipPlayer;
  onSentence: (text: string) => void;
  onFinished: () => void;
  onHalt: (halt: Halt) => void;
}

/** Asks for Wren's greeting and answers, and plays them. */
export function createWrenSide(ports: CallPorts, options: WrenSideOptions) {
  const { clock, realtime } = ports;
  const { store, lang, player, onHalt } = options;
  let stopSpeech: Cancel = () => {};

  const lastExchange = () => store.getState().exchanges.at(-1);

  function change(changes: Partial<Exchange>): void {
    store.setState(({ exchanges }) => ({ exchanges: changeLast(exchanges, changes) }));
  }

  const speech: SpeechOptions = {
    lang,
    player,
    onSentence(text) {
      change({ reply: (lastExchange()?.reply ?? '') + text });
      options.onSentence(text);
    },
    onAudible() {
      realtime.send({ type: 'voice.resume' });
      change({ stage: 'answering' });
      store.setState({ phase: { status: 'speaking' } });
    },
    onLull: waitUncharged,
    onDeviceVoice() {
      if (store.getState().voice === 'server') store.setState({ voice: 'fallback' });
    },
    onEnd(wasHeard) {
      if (!wasHeard) return onHalt({ status: 'blocked', obstacle: 'voiceFailed' });
      stopSpeech();
      change({ stage: 'over' });
      store.setState({ hasGreeted: true });
      options.onFinished();
    },
  };

  function waitUncharged(): void {
    realtime.send({ type: 'voice.wait' });
    store.setState({ phase: { status: 'thinking' } });
  }

  function voicePorts(): CallPorts {
    return store.getState().voice === 'captions' ? { ...ports, speaker: SILENT_SPEAKER } : ports;
  }

  function answer(exchange: Exchange): void {
    stopSpeech();
    const speechId = newSpeechId();
    realtime.send({ type: 'voice.turn', clientId: speechId, ...wordsOf(exchange) });
    change({ stage: 'sent', speechId, reply: '' });
    store.setState(({ voice }) => ({
      phase: { status: 'thinking' },
      voice: voice === 'fallback' ? 'server' : voice,
    }));

    stopSpeech = cancelAll(
      playAnswer(voicePorts(), speechId, speech),
      realtime.on('refused', (refusal) => {
        if (refusal.clientId === speechId) recover(exchange, refusal);
      })
    );
  }

  function recover(exchange: Exchange, error: RefusalBody): void {
    if (error.reason !== 'voice:refusals.tooSoon') return onHalt({ status: 'failed', error });
    stopSpeech();
    stopSpeech = clock.after(TOO_SOON_RETRY_MS, () => answer(exchange));
  }

  return {
    answer,
    stop: () => stopSpeech(),

    greet(opener: string): void {
      waitUncharged();
      options.onSentence(opener);
      stopSpeech = sayLine(voicePorts(), opener, { ...speech, onSentence: undefined });
    },

    cutShort(): void {
      const { status } = store.getState().phase;
      if (status !== 'thinking' && status !== 'speaking') return;
      stopSpeech();
      realtime.send({ type: 'speech.stop' });
      store.setState({ hasGreeted: true });
      if (lastExchange()?.stage === 'answering') change({ stage: 'cutShort' });
    },
  };
}
