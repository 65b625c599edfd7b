import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { runInThisContext } from 'node:vm';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { WebSocket } from 'ws';

import { devPorts } from '@/dev/app/ports';
import { MINUTE_MS } from '@/domain/durations';
import { Providers } from '@/modules/shell';
import { openLink } from '@/tests/e2e/support/link';

configure({ asyncUtilTimeout: 20_000 });

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label, text) {
  const [field] = await screen.findAllByLabelText(label);
  fireEvent.changeText(field, text);
}

/** The presets replace the network with mocks. This puts Node's own in their place. */
function routeNetworkTo(serverUrl) {
  const nodeFetch = runInThisContext('fetch');
  const onServer = (url) => url.replace('saywren.test', new URL(serverUrl).host);

  globalThis.fetch = (url, init) => nodeFetch(onServer(url), init);
  globalThis.WebSocket = function (url) {
    return new WebSocket(onServer(url));
  };
}

/** What Metro's `require.context` gives the router, plus any screens of the test's own. */
function routesWith(screensByFile) {
  const files = readdirSync('app', { recursive: true }).filter((file) => file.endsWith('.tsx'));
  const keys = () => [...files.map((file) => `./${file}`), ...Object.keys(screensByFile)];
  const load = (file) =>
    file in screensByFile
      ? { default: screensByFile[file] }
      : jest.requireActual(`../../../app/${file}`);
  return Object.assign(load, { keys });
}

/** The whole app under a phone preset, against a real server: `const phone = phoneForFile()`. */
export function phoneForFile() {
  let server;
  let link;

  beforeAll(async () => {
    // A real server answers when it likes, which no `act` could enclose.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    server = fork('tests/native/support/serverProcess.ts', { execArgv: ['--import', 'tsx'] });
    const [serverUrl] = await once(server, 'message');
    link = await openLink(serverUrl);
    routeNetworkTo(link.url);

    // Compiled here, so that a cold cache does not use up the first test's time.
    const routes = routesWith({});
    routes.keys().forEach(routes);
  }, 5 * MINUTE_MS);
  beforeEach(async () => {
    link.restore();
    await Promise.all([AsyncStorage.clear(), devPorts.tokenStore.clear()]);
  });
  afterAll(async () => {
    await link.close();
    server.disconnect();
    await once(server, 'exit');
  });

  return {
    cutLink: () => link.cut(),
    /** Until then, the app hears no event. */
    untilConnected: () => waitFor(() => expect(devPorts.realtime.status()).toBe('ready')),

    /** Leaves the phone as it is once a new learner has signed in on it and closed the app. */
    async addLearner(form = {}) {
      server.send(form);
      const [learner] = await once(server, 'message');
      await devPorts.tokenStore.write(learner.token);
      await AsyncStorage.setItem('saywren.profile', JSON.stringify(learner.profile));
      return learner;
    },

    launch({ path = '/', ports = {}, extraRoutes = {} } = {}) {
      const routes = routesWith(extraRoutes);
      return render(
        <Providers ports={{ ...devPorts, ...ports }}>
          <ExpoRoot context={routes} location={path} />
        </Providers>
      );
    },
  };
}
