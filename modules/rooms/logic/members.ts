import type { RoomMember, RoomView } from '@/schemas/rooms';

export function memberIn(room: RoomView, personId: string): RoomMember | undefined {
  return room.members.find(({ person }) => person.id === personId);
}

/** Only a 1:1 room has one. */
export function partnerIn(room: RoomView, learnerId: string): RoomMember | undefined {
  if (room.type === 'group') return undefined;
  return room.members.find(({ person }) => person.id !== learnerId);
}
