import type { RoomAudio, RoomAudioState } from '@/lib/audio/roomAudio';
import type { RoomMember, RoomView } from '@/schemas/rooms';

export type MemberActivity = 'blocked' | 'connecting' | 'muted' | 'speaking' | 'listening';

export function microphoneProblemOf({ microphone }: RoomAudioState) {
  return microphone === 'asking' || microphone === 'granted' ? undefined : microphone;
}

/** A seat's frames are numbered afresh when another person or device takes it. */
export function forgetEndedStreams(audio: RoomAudio, before: RoomView, after: RoomView): void {
  for (const { seat, stream } of before.members) {
    const goesOn = after.members.some((member) => member.seat === seat && member.stream === stream);
    if (!goesOn) audio.forget(seat);
  }
}

export function activityOf(member: RoomMember, isHeard: boolean): MemberActivity {
  if (member.isBlocked) return 'blocked';
  if (!member.isConnected) return 'connecting';
  if (member.muted) return 'muted';
  return isHeard ? 'speaking' : 'listening';
}
