import path from 'node:path';

import { systemClock } from '@/domain/clock';

import { connectAdapters } from './adapters';
import { features } from './features';
import { createLogger } from './platform/logger';
import { runUntilSignalled } from './platform/process';
import { readSettings } from './platform/settings';
import { startServer } from './server';

runUntilSignalled(async () => {
  const settings = readSettings(process.env);

  return startServer({
    settings,
    features,
    ports: await connectAdapters(settings, systemClock),
    logger: createLogger(settings.LOG_LEVEL),
    // This file runs from dist/server.
    webRoot: path.join(__dirname, '../web'),
  });
});
