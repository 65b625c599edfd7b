import { createMovableClock } from '@/dev/stand-ins/clock';
import { startTestServer } from '@/tests/support/server';

// A process of its own, since the phone presets resolve modules as Metro does, not as Node does.
void startTestServer({ clock: createMovableClock() }).then((server) => {
  process.on('message', async (form) => {
    const { token, profile } = await server.addLearner(form);
    process.send({ token, profile });
  });
  process.on('disconnect', () => server.stop());
  process.send(server.url);
});
