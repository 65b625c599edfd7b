import type { HonoRequest } from 'hono';
import * as z from 'zod';

import { idSchema } from '@/schemas/common';

import { notFound } from '../platform';

export type Form = Record<string, string | undefined>;

export const seqSchema = z.coerce.number<string>().int().nonnegative();

export async function readForm(request: HonoRequest): Promise<Form> {
  return Object.fromEntries(new URLSearchParams(await request.text()));
}

export function idInAddress(request: HonoRequest): string {
  const id = idSchema.safeParse(request.param('id')).data;
  if (!id) throw notFound();
  return id;
}
