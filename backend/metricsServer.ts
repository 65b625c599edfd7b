import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { collectDefaultMetrics, Registry, register } from 'prom-client';

import { SECOND_MS } from '@/domain/durations';

import { measuring, type Platform } from './platform';

// The other figures matter most just when the database does not answer.
const DATABASE_PATIENCE_MS = SECOND_MS;

interface MetricsServer {
  port: number;
  close(): void;
}

function measure(platform: Platform): Promise<void> {
  return new Promise((resolve) => {
    const stopWaiting = platform.clock.after(DATABASE_PATIENCE_MS, resolve);
    platform.inBackground(measuring.call(platform).finally(stopWaiting).finally(resolve));
  });
}

/** On a port of its own, so that no proxy rule is needed to keep the metrics private. */
export async function serveMetrics(platform: Platform): Promise<MetricsServer | undefined> {
  const { METRICS_PORT, METRICS_HOST } = platform.settings;
  if (METRICS_PORT === undefined) return undefined;

  const registry = Registry.merge([register]);
  collectDefaultMetrics({ register: registry });

  const http = createServer((_request, response) => {
    const reading = measure(platform).then(() => registry.metrics());
    response.setHeader('Content-Type', registry.contentType);
    platform.inBackground(reading.then((text) => response.end(text)));
  });
  await once(http.listen(METRICS_PORT, METRICS_HOST), 'listening');

  return {
    port: (http.address() as AddressInfo).port,
    close: () => http.close().closeAllConnections(),
  };
}
