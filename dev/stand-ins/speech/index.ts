export { startStandInSpeech, type StandInSpeech } from './server';
export { synthesise } from './synthesise';
