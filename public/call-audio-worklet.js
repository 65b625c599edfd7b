// Runs on the browser's audio thread for lib/adapters/callAudio.web.ts. It is a file of its own
// because the Content-Security-Policy allows no script from a blob.

const CAPTURE_PIECE_SAMPLES = Math.round(sampleRate / 100);

class CallAudioProcessor extends AudioWorkletProcessor {
  queue = [];
  captured = new Float32Array(CAPTURE_PIECE_SAMPLES);
  capturedCount = 0;

  constructor() {
    super();
    this.port.onmessage = ({ data }) => {
      if (data.type === 'play') this.queue.push(data);
      else this.queue = [];
    };
  }

  capture(input) {
    for (const sample of input) {
      this.captured[this.capturedCount++] = sample;
      if (this.capturedCount < CAPTURE_PIECE_SAMPLES) continue;
      this.port.postMessage({ type: 'captured', samples: this.captured });
      this.capturedCount = 0;
    }
  }

  play(output) {
    let filled = 0;
    while (filled < output.length && this.queue.length > 0) {
      const [piece] = this.queue;
      const used = piece.samples.subarray(0, output.length - filled);
      output.set(used, filled);
      filled += used.length;
      piece.samples = piece.samples.subarray(used.length);
      if (piece.samples.length > 0) return;
      this.queue.shift();
      this.port.postMessage({ type: 'played', id: piece.id, ranDry: this.queue.length === 0 });
    }
  }

  process([[input]], [[output]]) {
    if (input) this.capture(input);
    this.play(output);
    return true;
  }
}

registerProcessor('call-audio', CallAudioProcessor);
