import type { Clock } from '@/domain/clock';

import type { Settings } from '../platform/settings';
import type { Ports } from '../ports';
import { createLocalBus } from './localBus';
import { createOpenAiTutorModel } from './openAiTutorModel';
import { createPublishedGoogleKeys } from './publishedGoogleKeys';
import { createSmtpMailer } from './smtpMailer';

/** The real adapter of every port, as the settings describe it. */
export async function connectAdapters(settings: Settings, clock: Clock): Promise<Ports> {
  return {
    clock,
    bus: createLocalBus(),
    googleKeys: createPublishedGoogleKeys(),
    mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    tutorModel: createOpenAiTutorModel({
      url: settings.TUTOR_URL,
      model: settings.TUTOR_MODEL,
      apiKey: settings.TUTOR_API_KEY,
      clock,
    }),
  };
}
