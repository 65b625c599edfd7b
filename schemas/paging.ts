import * as z from 'zod';

/** The `nextCursor` of the page before. Left out, it asks for the first page. */
export const cursorSchema = z.string().max(100).nullish();

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
