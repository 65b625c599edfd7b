export { defineJob } from './job';
export type { Sweep } from './scheduler';
