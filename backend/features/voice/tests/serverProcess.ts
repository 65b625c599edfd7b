import { startTestServer } from '@/tests/support/server';

const [DATABASE_URL, TUTOR_URL] = process.argv.slice(2);

process.on('disconnect', () => process.exit());
void startTestServer({ environment: { DATABASE_URL, TUTOR_URL, TUTOR_MODEL: 'stand-in' } }).then(
  ({ url }) => process.send(url)
);
