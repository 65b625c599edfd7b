import type { Page } from '@/schemas/paging';

/** The options of an infinite query over any of the server's paged lists. */
export const BY_CURSOR = { getNextPageParam: (page: Page<unknown>) => page.nextCursor };
