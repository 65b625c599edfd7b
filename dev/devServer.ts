import { connectAdapters } from '@/backend/adapters';
import { features } from '@/backend/features';
import type { Feature } from '@/backend/platform';
import { createLogger, type Logger } from '@/backend/platform/logger';
import { readSettings, withoutBlanks, type Environment } from '@/backend/platform/settings';
import type { Ports } from '@/backend/ports';
import type { Mail, Mailer } from '@/backend/ports/mailer';
import { startServer, type RunningServer } from '@/backend/server';

import { createDevRoutes } from './routes';
import type { MovableClock } from './stand-ins/clock';
import { createMailbox, type Mailbox } from './stand-ins/mailbox';
import { startStandInSpeech, type StandInSpeech } from './stand-ins/speech';
import { standInReceipts } from './stand-ins/store/receipts';
import { startStandInTutor, type Pace, type StandInTutor } from './stand-ins/tutor';
import { isTestLogin, TEST_LOGINS } from './testLogins';

const DEV_SETTINGS = {
  HOST: '127.0.0.1',
  PUBLIC_URL: 'http://localhost:8081',
  LOG_LEVEL: 'warn',
  // Never dialled: the mailbox takes all mail until this is set.
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Saywren <hello@saywren.test>',
  MODERATOR_EMAILS: TEST_LOGINS.moderator.email,
  // Everyone comes from the same address here.
  SIGN_INS_PER_IP_HOUR: '100000',
  REQUESTS_PER_IP_MINUTE: '10000000',
};

export interface DevServerOptions {
  environment: Environment;
  clock: MovableClock;
  tutorPace?: Pace;
  onMail?: (mail: Mail) => void;
  webRoot?: string;
  logger?: Logger;
  ports?: Partial<Ports>;
  extraFeatures?: Feature[];
}

export interface DevServer extends RunningServer {
  clock: MovableClock;
  mailbox: Mailbox;
  tutor: StandInTutor;
  speech: StandInSpeech;
  /** Moves the clock, and runs what falls due. */
  advance: (ms: number) => Promise<void>;
}

// No mail server can deliver to a test login.
function exceptForTestLogins(mailer: Mailer, mailbox: Mailbox): Mailer {
  return { send: (mail) => (isTestLogin(mail.to) ? mailbox : mailer).send(mail) };
}

/** The real server, with a stand-in wherever the environment names no real service. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { clock, extraFeatures = [] } = options;
  const given = withoutBlanks(options.environment);
  const mailbox = createMailbox(options.onMail);
  const tutor = await startStandInTutor({ pace: options.tutorPace });
  const speech = await startStandInSpeech();

  const tutorIsStandIn = !given.TUTOR_URL;
  const settings = readSettings({
    ...DEV_SETTINGS,
    ...(tutorIsStandIn && { TUTOR_URL: tutor.url, TUTOR_MODEL: 'stand-in' }),
    ...(!given.SPEECH_URL && speech.settings),
    ...given,
  });
  const real = await connectAdapters(settings, clock);

  const server = await startServer({
    settings,
    features: [
      { routes: createDevRoutes({ mailbox, tutorIsStandIn, advance }) },
      ...features,
      ...extraFeatures,
    ],
    ports: {
      ...real,
      mailer: given.SMTP_URL ? exceptForTestLogins(real.mailer, mailbox) : mailbox,
      receipts: standInReceipts,
      ...options.ports,
    },
    logger: options.logger ?? createLogger(settings.LOG_LEVEL),
    webRoot: options.webRoot,
  });

  async function advance(ms: number): Promise<void> {
    await clock.advance(ms);
    await server.runDue();
  }

  async function stop(): Promise<void> {
    await server.stop();
    await tutor.close();
    await speech.close();
  }

  return { ...server, clock, mailbox, tutor, speech, advance, stop };
}
