import type { Connection } from '@/backend/realtime';
import { FrameChannel } from '@/schemas/socket';
import { SPEECH_BYTES_PER_SECOND } from '@/schemas/voice';

import type { Utterance } from './utterance';

// A frame plays only once all of it has arrived, which on a slow link must not take long.
const MAX_FRAME_BYTES = SPEECH_BYTES_PER_SECOND / 4;
const CHANNEL_BYTE = Uint8Array.of(FrameChannel.tutorVoice);

/** The way from Wren to one device. It carries one utterance at a time. */
export interface SpeechOutlet {
  /** `onAudible` is called as each sentence begins to be heard. */
  play(utterance: Utterance, clientId: string, onAudible?: () => void): void;
  stop(): void;
}

export function createSpeechOutlet(connection: Connection): SpeechOutlet {
  let playing: Utterance | undefined;

  function sendSound(pcm16: Uint8Array): void {
    for (let start = 0; start < pcm16.length; start += MAX_FRAME_BYTES) {
      const payload = pcm16.subarray(start, start + MAX_FRAME_BYTES);
      connection.sendFrame(Buffer.concat([CHANNEL_BYTE, payload]));
    }
  }

  return {
    play(utterance, clientId, onAudible) {
      playing?.stop();
      playing = utterance;
      let opensSentence = false;

      utterance.deliverTo((piece) => {
        if (piece.type === 'sound') sendSound(piece.pcm16);
        else connection.send({ ...piece, clientId });
        if (opensSentence) onAudible?.();
        opensSentence = piece.type === 'speech.sentence';
      });
    },
    stop: () => playing?.stop(),
  };
}
