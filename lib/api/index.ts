import type { inferRouterInputs, inferRouterOutputs } from '@trpc/server';

import type { Api } from '@/backend/trpc/api';

export { createClients, type ApiClient } from './client';
export { isRefusal, toFailure, type Failure } from './failure';

export type { Api };
export type ApiInputs = inferRouterInputs<Api>;
export type ApiOutputs = inferRouterOutputs<Api>;
