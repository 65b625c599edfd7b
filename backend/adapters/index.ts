import type { Clock } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';

import type { Settings } from '../platform/settings';
import type { Ports } from '../ports';
import { createLocalBus } from './localBus';
import { connectNatsBus } from './natsBus';
import { noStoreReceipts } from './noStoreReceipts';
import { createOpenAiTutorModel } from './openAiTutorModel';
import { createOpenAiTutorVoice } from './openAiTutorVoice';
import { createPublishedGoogleKeys } from './publishedGoogleKeys';
import { createSmtpMailer } from './smtpMailer';

function tutorVoiceOf(settings: Settings, clock: Clock): Ports['tutorVoice'] {
  if (!settings.SPEECH_URL) return null;

  return createOpenAiTutorVoice({
    url: settings.SPEECH_URL,
    model: settings.SPEECH_MODEL,
    apiKey: settings.SPEECH_API_KEY,
    voices: settings.SPEECH_VOICES,
    clock,
  });
}

/** The real adapter of every port, as the settings describe it. */
export async function connectAdapters(settings: Settings, clock: Clock): Promise<Ports> {
  return {
    clock,
    bus: settings.NATS_URL ? await connectNatsBus(settings.NATS_URL) : createLocalBus(),
    googleKeys: createPublishedGoogleKeys(),
    mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    receipts: noStoreReceipts,
    tutorVoice: tutorVoiceOf(settings, clock),
    tutorModel: createOpenAiTutorModel({
      url: settings.TUTOR_URL,
      model: settings.TUTOR_MODEL,
      apiKey: settings.TUTOR_API_KEY,
      stallMs: settings.TUTOR_STALL_SECONDS && settings.TUTOR_STALL_SECONDS * SECOND_MS,
      clock,
    }),
  };
}
