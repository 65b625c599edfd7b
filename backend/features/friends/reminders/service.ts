import { subMilliseconds } from 'date-fns/subMilliseconds';
import * as z from 'zod';

import { defineJob, type Sweep } from '@/backend/jobs';
import { holdLock, inTransaction, texts } from '@/backend/platform';
import type { Mail } from '@/backend/ports/mailer';
import { HOUR_MS, MINUTE_MS } from '@/domain/durations';
import type { Profile } from '@/schemas/accounts';
import { idSchema } from '@/schemas/common';

import { findProfile } from '../../accounts';
import { countWaiting } from '../friendships/lists';
import { claimOverdue, claimReminders, forgetReminder } from './store';

// It names nobody and quotes nothing, so no learner's words reach a mailbox.
function unreadMail({ email, interfaceLang }: Profile, publicUrl: string): Mail {
  const values = {
    lng: interfaceLang,
    link: new URL('/friends', publicUrl).href,
    settingsLink: new URL('/settings', publicUrl).href,
  };
  return {
    to: email,
    subject: texts.t('friends:unreadMail.subject', values),
    text: texts.t('friends:unreadMail.text', values),
  };
}

export const mailReminder = defineJob({
  name: 'mail-unread-reminder',
  input: z.object({ userId: idSchema }),
  async run({ db, mailer, settings }, { userId }) {
    // A retry may come hours later, when the mail is no longer wanted or true.
    const profile = await findProfile(db, userId);
    const { requests, unread } = await countWaiting(db, userId);
    const isDue = profile?.status === 'active' && profile.notificationsOn && requests + unread > 0;

    if (isDue) await mailer.send(unreadMail(profile, settings.PUBLIC_URL));
    else await forgetReminder(db, userId);
  },
});

export const remindOfUnread: Sweep = {
  name: 'remind of what is unread',
  everyMs: MINUTE_MS,
  run: (platform) =>
    inTransaction(platform, async (tx) => {
      await holdLock(tx, 'unread reminders');
      const learnerIds = await claimOverdue(tx.db, subMilliseconds(tx.clock.now(), HOUR_MS));
      for (const reminder of await claimReminders(tx.db, learnerIds)) {
        await mailReminder.enqueue(tx, reminder);
      }
    }),
};
