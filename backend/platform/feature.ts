import type { Hono } from 'hono';

import type { Job } from '../jobs/job';
import type { Sweep } from '../jobs/scheduler';
import type { HttpEnv } from '../middleware/requestScope';
import type { SocketHandlers } from '../realtime/handlers';
import type { Listener } from './hooks';
import type { Platform } from './platform';

/** What a feature adds to the server, besides its tRPC router. */
export interface Feature {
  routes?: Hono<HttpEnv>;
  /** Called once for each server, so the handlers may keep that server's live state. */
  socket?: (platform: Platform) => SocketHandlers;
  sweeps?: Sweep[];
  jobs?: Job[];
  listeners?: Listener[];
}
