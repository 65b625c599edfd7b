import { desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as z from 'zod';

import { idSchema } from '@/schemas/common';
import type { Page } from '@/schemas/paging';

import { parseInput } from '../platform/refusal';

const positionSchema = z.tuple([z.iso.datetime().regex(/^[1-9]/), idSchema]);

interface Keyset {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
  toPage<Row>(rows: Row[], positionOf: (row: Row) => [time: Date, id: string]): Page<Row>;
}

interface KeysetOptions {
  time: PgColumn;
  id: PgColumn;
  cursor: string | null | undefined;
  size: number;
}

/**
 * The clauses for one page of a list, newest first. With an index that ends in (time, id), every
 * page costs the same however long the list is.
 */
export function newestFirst({ time, id, cursor, size }: KeysetOptions): Keyset {
  const position = cursor ? parseInput(positionSchema, cursor.split('_')) : undefined;

  return {
    where: position && sql`(${time}, ${id}) < (${position[0]}, ${position[1]})`,
    orderBy: [desc(time), desc(id)],
    // The extra row only tells whether there is another page.
    limit: size + 1,
    toPage(rows, positionOf) {
      const items = rows.slice(0, size);
      const last = items.at(-1);
      if (rows.length <= size || last === undefined) return { items, nextCursor: null };

      const [lastTime, lastId] = positionOf(last);
      return { items, nextCursor: `${lastTime.toISOString()}_${lastId}` };
    },
  };
}
