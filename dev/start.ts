import { spawn } from 'node:child_process';
import path from 'node:path';

import { runUntilSignalled } from '@/backend/platform/process';

import { launchDevServer } from './launch';

runUntilSignalled(async () => {
  const server = await launchDevServer();
  const appUrl = new URL(server.platform.settings.PUBLIC_URL);
  console.log(`App:    ${appUrl.origin}`);

  const expoArguments = ['start', path.join(__dirname, 'app'), '--port', appUrl.port || '80'];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      SAYWREN_SERVER_URL: `http://${appUrl.hostname}:${server.port}`,
    },
  });
  // Expo reads Ctrl+C from the terminal itself, so the server hears of it only this way.
  expo.on('exit', () => process.kill(process.pid, 'SIGTERM'));

  return {
    async stop() {
      expo.kill();
      await server.stop();
    },
  };
});
