import type { inferRouterInputs } from '@trpc/server';

import type { Api } from '@/backend/trpc/api';

export { createClients, type ApiClient } from './client';
export { isRefusal, isServerFault, toFailure } from './failure';
export { BY_CURSOR } from './paging';

export type { Api };
export type ApiInputs = inferRouterInputs<Api>;
