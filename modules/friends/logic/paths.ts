export const FRIENDS_PATH = '/friends';

export function chatPath(friendId: string): string {
  return `${FRIENDS_PATH}/${friendId}`;
}

export function invitedRoomPath(roomId: string): string {
  return `/rooms/${roomId}?invited=1`;
}

/** Screens whose call would go on underneath a room that was opened over them. */
export function mayBeSpeakingAt(path: string): boolean {
  return /^\/(voice|match|rooms\/.|lessons\/.)/.test(path);
}
