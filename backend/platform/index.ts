export type { Feature } from './feature';
export { defineHook } from './hooks';
export type { Platform } from './platform';
export { refundAllowance, spendAllowance, type RateLimit } from './rateLimit';
export { notFound, Refusal, toRefusal } from './refusal';
export { fingerprint, newToken } from './secrets';
export { texts } from './texts';
export { defineTopic } from './topics';
export { holdLock, inTransaction } from './transaction';
