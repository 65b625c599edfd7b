import { startTestServer, type TestServer } from './server';

/** One server for all the tests in a Jest file: `const server = serverForFile()`. */
export function serverForFile(options?: Parameters<typeof startTestServer>[0]): TestServer {
  const server = {} as TestServer;

  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stop());
  return server;
}
