import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import { SECOND_MS } from '@/domain/durations';

import { createHttpApp } from './http';
import { serveMetrics } from './metricsServer';
import type { Platform } from './platform';
import { openPlatform, type OpenPlatform, type PlatformOptions } from './platform/openPlatform';
import { openGateway } from './realtime/gateway';

// Longer than the idle timeout of common proxies, which must be the side that closes first.
const KEEP_ALIVE_MS = 75 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 120 * SECOND_MS;
// When another server stops, its whole crowd knocks at once.
const MAX_WAITING_CONNECTIONS = 4096;

interface ServerOptions extends PlatformOptions {
  /** The folder of the exported web app, if this server is to serve it. */
  webRoot?: string;
}

export interface RunningServer extends Omit<OpenPlatform, 'close'> {
  port: number;
  metricsPort: number | undefined;
  /** Takes no new work, finishes what is under way, and frees everything that it holds. */
  stop: () => Promise<void>;
}

function createHttpServer(platform: Platform, { features, webRoot }: ServerOptions): Server {
  const routes = features.flatMap((feature) => feature.routes ?? []);
  const answer = getRequestListener(createHttpApp(platform, routes, webRoot).fetch);
  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: UPLOAD_TIMEOUT_MS });

  return http.on('request', (request, response) => {
    if (!http.listening) response.setHeader('Connection', 'close');
    platform.inBackground(answer(request, response));
  });
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { platform, runDue, close } = await openPlatform(options);
  const http = createHttpServer(platform, options);
  const socketHandlers = options.features.flatMap((feature) => feature.socket?.(platform) ?? []);
  const gateway = openGateway(platform, http, socketHandlers);
  const metricsServer = await serveMetrics(platform);

  const { PORT, HOST } = options.settings;
  await once(http.listen(PORT, HOST, MAX_WAITING_CONNECTIONS), 'listening');
  const { port } = http.address() as AddressInfo;
  platform.logger.info({ port }, 'listening');

  return {
    port,
    metricsPort: metricsServer?.port,
    platform,
    runDue,
    async stop() {
      http.close();
      await gateway.close();
      await close();
      http.closeAllConnections();
      metricsServer?.close();
      platform.logger.info('stopped');
    },
  };
}
