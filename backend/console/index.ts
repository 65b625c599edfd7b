import { Hono } from 'hono';
import { csrf } from 'hono/csrf';

import { bodyUpTo, MAX_JSON_BYTES } from '../middleware/body';
import type { HttpEnv } from '../middleware/requestScope';
import { notFound, type Feature } from '../platform';
import { assetRoutes } from './assets';
import { answerProblem } from './problem';
import { listRoutes } from './routes/lists';
import { personRoutes } from './routes/person';
import { roomRoutes } from './routes/rooms';
import { signInRoutes, signOutRoutes } from './routes/signIn';
import { neverCached, staffOnly } from './staff/middleware';
import { forgetExpiredStaffLogins } from './staff/service';

const pages = new Hono<HttpEnv>()
  .route('/', assetRoutes)
  .use(neverCached, csrf(), bodyUpTo(MAX_JSON_BYTES))
  .route('/', signInRoutes)
  .use(staffOnly)
  .route('/', signOutRoutes)
  .route('/', listRoutes)
  .route('/', personRoutes)
  .route('/', roomRoutes)
  .use(() => Promise.reject(notFound()))
  .onError(answerProblem);

/** The moderators' web pages. They are made on the server and run no script. */
export const consoleFeature: Feature = {
  routes: new Hono<HttpEnv>()
    .get('/console/', (c) => c.redirect('/console'))
    .route('/console', pages),
  sweeps: [forgetExpiredStaffLogins],
};
