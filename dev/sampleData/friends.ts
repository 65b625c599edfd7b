import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns/subMinutes';

import { readMessages, requestFriendship, sendMessage } from '@/backend/features/friends';
import type { Platform } from '@/backend/platform';
import type { Profile } from '@/schemas/accounts';

import { createStoppedClock } from '../stand-ins/clock';

// They take turns, Robin first.
const CHAT = [
  { minutesAgo: 2900, text: '¡Hola, Paloma! Gracias por la conversación de hoy.' },
  { minutesAgo: 2890, text: 'Thank you too! Your Spanish is better than you think.' },
  { minutesAgo: 1500, text: 'Hice tu tortilla de patatas. Se rompió, pero estaba muy rica.' },
  { minutesAgo: 1480, text: 'The first one always breaks 😄 Use a bigger plate to turn it.' },
  { minutesAgo: 50, text: '¿Tienes tiempo para practicar esta semana?' },
  { minutesAgo: 12, text: 'Yes! Fifteen minutes in English, y quince en español. Invite me?' },
];

/** Makes friends of the two, and leaves Paloma's last message unread. */
export async function addSampleFriendship(
  platform: Platform,
  [robin, paloma]: Profile[]
): Promise<void> {
  if (!robin || !paloma) return;
  await requestFriendship(platform, robin, paloma.id);
  await requestFriendship(platform, paloma, robin.id);

  for (const [turn, { minutesAgo, text }] of CHAT.entries()) {
    const [sender, reader] = turn % 2 === 0 ? [robin, paloma] : [paloma, robin];
    const then = {
      ...platform,
      clock: createStoppedClock(subMinutes(platform.clock.now(), minutesAgo)),
    };
    await readMessages(then, sender.id, { userId: reader.id });
    await sendMessage(then, sender, { toId: reader.id, clientId: randomUUID(), text });
  }
}
