import { startDevServer, type DevServer } from './devServer';
import { createDatabaseIfMissing, devDatabaseUrl } from './postgres';
import { addSampleData } from './sampleData';
import { createMovableClock } from './stand-ins/clock';
import { TEST_LOGINS } from './testLogins';

// Slow enough to see the reply stream in.
const STAND_IN_PACE = { firstTokenMs: 150, tokensPerSecond: 150 };

function describe({ port, platform, tutor }: DevServer): string {
  const { TUTOR_URL, TUTOR_MODEL } = platform.settings;
  const standInNote = 'a stand-in with set answers (TUTOR_URL and TUTOR_MODEL connect a model)';
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, label }) => `  ${email.padEnd(26)}${label}`
  );

  return [
    `Server: http://localhost:${port} (moderators sign in at /console)`,
    `Tutor:  ${TUTOR_URL === tutor.url ? standInNote : TUTOR_MODEL}`,
    'Test logins (sign-in codes are printed here):',
    ...logins,
  ].join('\n');
}

/** Starts the dev server on the dev database, and says how to use it. */
export async function launchDevServer(): Promise<DevServer> {
  const databaseUrl = devDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const server = await startDevServer({
    environment: { ...process.env, DATABASE_URL: databaseUrl },
    clock: createMovableClock(),
    tutorPace: STAND_IN_PACE,
    onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
  });
  await addSampleData(server.platform);

  console.log(describe(server));
  return server;
}
