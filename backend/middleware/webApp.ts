import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { compress } from 'hono/compress';

// Expo puts a hash of the content in the name of every file under these folders.
const HASHED_FILE = /^\/(_expo\/static|assets)\//;
const FILE_EXTENSION = /\.\w+$/;

/** Serves the exported web app. An address that names no file is one of the app's screens. */
export function webApp(root: string): Hono {
  const serveIndex = serveStatic({ root, path: 'index.html' });

  return new Hono()
    .get('*', compress(), async (c, next) => {
      await next();
      const isForever = c.res.ok && HASHED_FILE.test(c.req.path);
      c.header('Cache-Control', isForever ? 'public, max-age=31536000, immutable' : 'no-cache');
    })
    .get('*', serveStatic({ root }))
    .get('*', (c, next) => (FILE_EXTENSION.test(c.req.path) ? next() : serveIndex(c, next)));
}
