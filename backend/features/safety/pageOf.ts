import type { Page } from '@/schemas/paging';

/** `rows` holds one more than a page when there is another page. */
export function pageOf<Row>(rows: Row[], size: number, cursorOf: (row: Row) => string): Page<Row> {
  const items = rows.slice(0, size);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > size ? cursorOf(last) : null };
}
