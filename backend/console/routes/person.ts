import { Hono } from 'hono';
import * as z from 'zod';

import { parseInput } from '@/backend/platform/refusal';

import { actOnPerson, PERSON_ACTIONS } from '../actions';
import { idInAddress, readForm, seqSchema } from '../inputs';
import { readDossier } from '../lookups';
import { problemOf } from '../problem';
import type { StaffEnv } from '../staff/middleware';
import { personPage } from '../views/person';

const kindSchema = z.enum(PERSON_ACTIONS);
const querySchema = z.object({ beforeSeq: seqSchema, done: kindSchema }).partial();
const decisionSchema = z.object({
  kind: kindSchema,
  lastActionSeq: seqSchema,
  lastReportSeq: seqSchema,
});

export const personRoutes = new Hono<StaffEnv>();

personRoutes.get('/people/:id', async (c) => {
  const { beforeSeq, done } = parseInput(querySchema, c.req.query());
  const dossier = await readDossier(c.get('platform'), idInAddress(c.req), beforeSeq);
  return c.html(personPage({ moderator: c.get('moderator'), dossier, done }));
});

personRoutes.post('/people/:id', async (c) => {
  const { platform, moderator } = c.var;
  const personId = idInAddress(c.req);
  const form = await readForm(c.req);

  try {
    const decision = parseInput(decisionSchema, form);
    await actOnPerson(platform, moderator, { ...decision, personId, form });
    return c.redirect(`/console/people/${personId}?done=${decision.kind}`, 303);
  } catch (error) {
    const { status, message } = problemOf(platform, error);
    const dossier = await readDossier(platform, personId);
    return c.html(personPage({ moderator, dossier, refused: { form, message } }), status);
  }
});
