import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Cancel } from '@/domain/clock';
import type {
  AudioSession,
  CallAudio,
  MicrophoneAccess,
  OngoingCallNotice,
  Samples,
} from '@/lib/ports/callAudio';
import type { Realtime } from '@/lib/ports/realtime';
import { MAX_UNSENT_BYTES } from '@/schemas/audioFrame';
import { FrameChannel } from '@/schemas/socket';

import { createMixer } from './mixer';
import { startPlayout } from './playout';
import { createSender } from './sender';
import { ROOM_SAMPLE_RATE_HZ } from './timing';

export interface RoomAudioState {
  /** `interrupted`: nothing is heard or sent, until it passes by itself or `retry` is called. */
  status: 'opening' | 'live' | 'interrupted';
  /** Whatever this says, the others are heard. */
  microphone: MicrophoneAccess | 'asking';
  isSpeaking: boolean;
  speakingSeats: number[];
}

interface RoomAudioOptions {
  callAudio: CallAudio;
  realtime: Pick<Realtime, 'sendFrame' | 'onFrame' | 'bufferedBytes'>;
  notice: OngoingCallNotice;
}

export interface RoomAudio {
  getState(): RoomAudioState;
  subscribe(listener: () => void): Cancel;
  setMuted(isMuted: boolean): void;
  /** Drops what is left of a speaker's sound, and what was learnt of their link. */
  forget(seat: number): void;
  /** Opens the sound and the microphone afresh. Browsers allow it only in answer to a tap. */
  retry(): Promise<void>;
  close(): Promise<void>;
}

/** One learner's side of a room's sound. It starts muted, and outlives the socket's reconnects. */
export function createRoomAudio({ callAudio, realtime, notice }: RoomAudioOptions): RoomAudio {
  const store = createStore<RoomAudioState>(() => ({
    status: 'opening',
    microphone: 'asking',
    isSpeaking: false,
    speakingSeats: [],
  }));
  const sender = createSender((frame) => {
    if (realtime.bufferedBytes() > MAX_UNSENT_BYTES) return;
    realtime.sendFrame(FrameChannel.roomAudio, frame);
  });
  const mixer = createMixer();
  let isMuted = true;
  let isClosed = false;

  const isLive = () => !isClosed && store.getState().status === 'live';

  function setStatus(status: RoomAudioState['status']): void {
    mixer.forgetAll();
    store.setState({ status, isSpeaking: false, speakingSeats: [] });
  }

  function onCaptured(samples: Samples): void {
    if (isLive() && !isMuted) sender.capture(samples);
    else sender.skip(samples.length);
    const isSpeaking = sender.isSpeaking();
    if (isSpeaking !== store.getState().isSpeaking) store.setState({ isSpeaking });
  }

  function nextBlock(): Samples {
    const block = mixer.pull();
    const speakingSeats = mixer.speakingSeats();
    if (!shallow(speakingSeats, store.getState().speakingSeats)) store.setState({ speakingSeats });
    return block;
  }

  function onOpened(opened: AudioSession): AudioSession {
    void opened.microphone.then((microphone) => {
      if (microphone !== 'unused' && !isClosed) store.setState({ microphone });
    });
    if (store.getState().status === 'opening') setStatus('live');
    startPlayout(opened, nextBlock);
    return opened;
  }

  function onWithheld(): null {
    setStatus('interrupted');
    return null;
  }

  function openSession(): Promise<AudioSession | null> {
    const opening = callAudio.open({
      sampleRateHz: ROOM_SAMPLE_RATE_HZ,
      notice,
      onCaptured,
      onInterruption: (phase) => setStatus(phase === 'began' ? 'interrupted' : 'live'),
    });
    return opening.then(onOpened, onWithheld);
  }

  async function closeSession(): Promise<null> {
    const opened = await session;
    await opened?.close();
    return null;
  }

  let session = openSession();
  const stopListening = realtime.onFrame(FrameChannel.roomAudio, (bytes) => {
    if (isLive()) mixer.receive(bytes);
  });

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    setMuted(muted) {
      isMuted = muted;
    },
    forget: mixer.forget,
    async retry() {
      if (isClosed || store.getState().status === 'opening') return;
      setStatus('opening');
      session = closeSession().then(() => (isClosed ? null : openSession()));
      await session;
    },
    async close() {
      isClosed = true;
      stopListening();
      session = closeSession();
      await session;
    },
  };
}
