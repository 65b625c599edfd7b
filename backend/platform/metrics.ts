import { Counter, Gauge, Histogram } from 'prom-client';

import { defineHook } from './hooks';

/** The metrics are about to be read: set those that come from the database. */
export const measuring = defineHook<void>();

export const metrics = {
  sockets: new Gauge({ name: 'saywren_sockets', help: 'Open sockets on this server' }),
  liveRooms: new Gauge({
    name: 'saywren_live_rooms',
    help: 'Rooms with people in them, on all servers together',
  }),
  matchWaitSeconds: new Histogram({
    name: 'saywren_match_wait_seconds',
    help: 'How long a search for a partner lasted',
    labelNames: ['outcome'],
    buckets: [0.1, 1, 2, 5, 10, 20, 40, 60, 90],
  }),
  modelCalls: new Gauge({ name: 'saywren_model_calls', help: 'Model calls in flight' }),
  firstTokenSeconds: new Histogram({
    name: 'saywren_model_first_token_seconds',
    help: 'From asking the model to its first token',
    buckets: [0.1, 0.25, 0.5, 1, 2, 4, 8, 16, 30],
  }),
  modelFailures: new Counter({
    name: 'saywren_model_failures_total',
    help: 'Model calls that gave no whole answer',
    labelNames: ['failure'],
  }),
  errors: new Counter({ name: 'saywren_errors_total', help: 'Errors that were logged' }),
};
