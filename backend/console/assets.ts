import { readFile } from 'node:fs/promises';

import { Hono } from 'hono';
import { etag } from 'hono/etag';

import { notFound } from '../platform';
import { stylesheetWith } from './views/stylesheet';

const INTER_BY_WEIGHT = new Map([
  ['400', require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf')],
  ['600', require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf')],
]);

const stylesheet = stylesheetWith([...INTER_BY_WEIGHT.keys()]);

export const assetRoutes = new Hono();

assetRoutes.get('/style.css', etag(), (c) =>
  c.body(stylesheet, 200, { 'Content-Type': 'text/css', 'Cache-Control': 'no-cache' })
);

assetRoutes.get('/inter/:weight', async (c) => {
  const file = INTER_BY_WEIGHT.get(c.req.param('weight'));
  if (!file) throw notFound();

  return c.body(await readFile(file), 200, {
    'Content-Type': 'font/ttf',
    'Cache-Control': 'public, max-age=604800',
  });
});
