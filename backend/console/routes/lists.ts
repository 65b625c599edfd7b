import { Hono } from 'hono';
import * as z from 'zod';

import { listQueue, listRecord } from '@/backend/features/safety';
import { parseInput } from '@/backend/platform/refusal';
import { tidyLine } from '@/domain/text';
import { idSchema } from '@/schemas/common';

import { seqSchema } from '../inputs';
import { findAccounts } from '../lookups';
import type { StaffEnv } from '../staff/middleware';
import { queuePage } from '../views/queue';
import { recordPage } from '../views/record';
import { searchPage } from '../views/search';

const queuePositionSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([seqSchema, seqSchema]))
  .optional();

const recordQuerySchema = z.object({ personId: idSchema, beforeSeq: seqSchema }).partial();

export const listRoutes = new Hono<StaffEnv>();

listRoutes.get('/', async (c) => {
  const after = parseInput(queuePositionSchema, c.req.query('after'));
  return c.html(queuePage(c.get('moderator'), await listQueue(c.get('platform').db, after)));
});

listRoutes.get('/people', async (c) => {
  const query = tidyLine(c.req.query('q') ?? '');
  const found = query === '' ? undefined : await findAccounts(c.get('platform').db, query);
  return c.html(searchPage(c.get('moderator'), query, found));
});

listRoutes.get('/record', async (c) => {
  const query = parseInput(recordQuerySchema, c.req.query());
  const entries = await listRecord(c.get('platform').db, query);
  return c.html(recordPage(c.get('moderator'), entries, query.personId));
});
