// What follows the `FrameChannel.roomAudio` byte in a binary message.

export const AUDIO_FRAME_MS = 20;
export const AUDIO_PAYLOAD_BYTES = 144;
/** Slots count on from zero after this many, which is 22 minutes. */
export const SLOT_CYCLE = 0x10000;

const Offset = { seat: 0, slot: 1, isPreRoll: 3, payload: 4 } as const;

const AUDIO_FRAME_BYTES = Offset.payload + AUDIO_PAYLOAD_BYTES;

/** Half a second of speech. A frame that would wait behind more is dropped: it would come too late. */
export const MAX_UNSENT_BYTES = (500 / AUDIO_FRAME_MS) * AUDIO_FRAME_BYTES;

export interface AudioFrame {
  /** Which 20 ms of the speaker's time this is. Silence takes up slots, and is not sent. */
  slot: number;
  /** From just before speech was noticed, so it was sent late through no fault of the link. */
  isPreRoll: boolean;
  payload: Uint8Array;
}

export function isAudioFrame(bytes: Uint8Array): boolean {
  return bytes.length === AUDIO_FRAME_BYTES;
}

/** An app sends one frame at a time, and the server may pass several on together. */
export function splitAudioFrames(bytes: Uint8Array): Uint8Array[] {
  return Array.from({ length: Math.floor(bytes.length / AUDIO_FRAME_BYTES) }, (_, index) =>
    bytes.subarray(index * AUDIO_FRAME_BYTES, (index + 1) * AUDIO_FRAME_BYTES)
  );
}

export function writeAudioFrame({ slot, isPreRoll, payload }: AudioFrame): Uint8Array {
  const bytes = new Uint8Array(AUDIO_FRAME_BYTES);
  new DataView(bytes.buffer).setUint16(Offset.slot, slot);
  bytes[Offset.isPreRoll] = Number(isPreRoll);
  bytes.set(payload, Offset.payload);
  return bytes;
}

export function readAudioFrame(bytes: Uint8Array): AudioFrame {
  return {
    slot: new DataView(bytes.buffer, bytes.byteOffset).getUint16(Offset.slot),
    isPreRoll: bytes[Offset.isPreRoll] === 1,
    payload: bytes.subarray(Offset.payload),
  };
}

/** Only the server writes the seat, so nobody can speak as somebody else. */
export function stampSeat(bytes: Uint8Array, seat: number): void {
  bytes[Offset.seat] = seat;
}

export function seatOf(bytes: Uint8Array): number {
  return bytes[Offset.seat] ?? 0;
}
