// Follows the types of react-native-audio-api, and the quirks found in its source.

/** What the native side would hold. */
export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    permission: 'Undetermined',
    answer: 'Granted',
    isMicrophoneTaken: false,
    refusesSession: false,
    refusesToPlay: false,
    sessionOptions: {},
    isSessionActive: false,
    hasFocus: false,
    interruptionListeners: new Set(),
    recorder: null,
    context: null,
  });
}

export const AudioManager = {
  checkRecordingPermissions: async () => phone.permission,
  requestRecordingPermissions: async () => (phone.permission = phone.answer),
  setAudioSessionOptions: (options) => (phone.sessionOptions = options),
  async setAudioSessionActivity(isActive) {
    if (isActive && phone.refusesSession) throw new Error('Failed to activate audio session');
    phone.isSessionActive = isActive;
  },
  observeAudioInterruptions: (focus) => (phone.hasFocus = Boolean(focus)),
  addSystemEventListener(_name, listener) {
    phone.interruptionListeners.add(listener);
    return { remove: () => phone.interruptionListeners.delete(listener) };
  },
};

export class AudioRecorder {
  onAudioReady = (options, deliver) => Object.assign(this, { options, deliver });
  clearOnAudioReady = () => (this.deliver = null);
  onError = (fail) => (this.fail = fail);
  clearOnError = () => (this.fail = null);

  async start() {
    const canRecord =
      phone.permission === 'Granted' && phone.sessionOptions.iosCategory === 'playAndRecord';
    if (!canRecord || phone.isMicrophoneTaken || phone.recorder)
      return { status: 'error', message: 'Failed' };
    phone.recorder = this;
    return { status: 'success' };
  }

  async stop() {
    phone.recorder = null;
    return { status: 'success' };
  }
}

export class AudioContext {
  state = 'suspended';
  destination = {};
  queued = [];
  lastBufferId = 0;
  /** As patched. */
  isEchoCancelled = phone.recorder !== null;

  constructor({ sampleRate }) {
    this.sampleRate = sampleRate;
    phone.context = this;
  }

  async resume() {
    if (phone.refusesToPlay || this.state === 'closed')
      throw new Error('Failed to resume audio context.');
    this.state = 'running';
  }

  suspend = async () => (this.state = 'suspended');

  async close() {
    this.state = 'closed';
    phone.context = null;
  }

  createBuffer(_channelCount, length) {
    const samples = new Float32Array(length);
    return { getChannelData: () => samples };
  }

  createBufferQueueSource() {
    this.source = {
      connect: (node) => (this.isConnected = node === this.destination),
      start: (_when, offset = -1) => {
        if (offset < 0) throw new RangeError('offset must be a finite non-negative number');
        this.isStarted = true;
      },
      enqueueBuffer: (buffer) => {
        const bufferId = String(++this.lastBufferId);
        this.queued.push({ bufferId, buffer });
        return bufferId;
      },
      clearBuffers: () => (this.queued = []),
    };
    return this.source;
  }

  /** Plays all that is queued, and gives its samples. */
  playOut() {
    if (this.state !== 'running' || !this.isConnected || !this.isStarted) return [];
    return this.queued.splice(0).flatMap(({ bufferId, buffer }, index, all) => {
      this.source.onBufferEnded({ bufferId, isLastBufferInQueue: index === all.length - 1 });
      return [...buffer.getChannelData(0)];
    });
  }
}
