// The shipped server with its real adapters. Its parent can move its clock and ask what it uses.
import { setImmediate } from 'node:timers/promises';

import { connectAdapters } from '@/backend/adapters';
import { features } from '@/backend/features';
import { createLogger } from '@/backend/platform/logger';
import { runUntilSignalled } from '@/backend/platform/process';
import { readSettings } from '@/backend/platform/settings';
import { startServer } from '@/backend/server';
import { createStoppedClock } from '@/dev/stand-ins/clock';
import { systemClock } from '@/domain/clock';

export interface Order {
  advanceMs?: number;
  collectGarbage?: boolean;
}

export type Usage = ReturnType<typeof usage>;

const MEGABYTE = 1024 * 1024;

const [stoppedAt] = process.argv.slice(2);
const stoppedClock = stoppedAt ? createStoppedClock(new Date(stoppedAt)) : undefined;

function usage() {
  const { rss, heapUsed, external } = process.memoryUsage();
  const { maxRSS, userCPUTime, systemCPUTime } = process.resourceUsage();
  return {
    inUseMb: (heapUsed + external) / MEGABYTE,
    residentMb: rss / MEGABYTE,
    peakResidentMb: maxRSS / 1024,
    cpuSeconds: (userCPUTime + systemCPUTime) / 1e6,
  };
}

// V8 still counts the buffers that one collection has freed, until the next.
async function collectAllGarbage(): Promise<void> {
  globalThis.gc?.();
  await setImmediate();
  globalThis.gc?.();
}

async function obey({ advanceMs, collectGarbage }: Order): Promise<void> {
  if (advanceMs) await stoppedClock?.advance(advanceMs);
  if (collectGarbage) await collectAllGarbage();
  process.send?.(usage());
}

process.on('message', (order: Order) => void obey(order));
process.on('disconnect', () => process.exit());

runUntilSignalled(async () => {
  const settings = readSettings(process.env);
  const ports = await connectAdapters(settings, stoppedClock ?? systemClock);
  const logger = createLogger(settings.LOG_LEVEL);
  const server = await startServer({ settings, features, ports, logger });
  process.send?.(server.port);
  return server;
});
