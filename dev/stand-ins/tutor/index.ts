export { splitIntoTokens, type Pace } from './completion';
export { startStandInTutor, type StandInTutor } from './server';
