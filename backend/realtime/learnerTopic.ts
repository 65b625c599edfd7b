import type { Profile } from '@/schemas/accounts';
import type { ServerEvent } from '@/schemas/socket';

import { defineTopic, type Platform } from '../platform';

export type LearnerMessage =
  | { kind: 'event'; event: ServerEvent }
  | { kind: 'profile'; profile: Profile }
  | { kind: 'close'; code: number; onlyLoginId?: string };

/** Reaches each of a learner's sockets, whichever server holds it. */
export const learnerTopic = defineTopic<LearnerMessage>('learner');

/** Sends an event to every device on which the learner is connected. */
export function notify(platform: Platform, learnerId: string, event: ServerEvent): void {
  learnerTopic.publish(platform, learnerId, { kind: 'event', event });
}
