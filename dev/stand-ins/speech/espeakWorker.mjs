import { Buffer } from 'node:buffer';
import { parentPort } from 'node:worker_threads';

import loadEspeak from '@echogarden/espeak-ng-emscripten';

const { eSpeakNGWorker } = await loadEspeak();
const espeak = new eSpeakNGWorker();

parentPort.on('message', ({ text, voice, wordsPerMinute }) => {
  const pieces = [];
  espeak.set_voice(voice);
  espeak.set_rate(wordsPerMinute);
  espeak.synthesize(text, (piece) => void pieces.push(new Uint8Array(piece.buffer)));
  parentPort.postMessage(Buffer.concat(pieces));
});
