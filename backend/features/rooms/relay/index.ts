export { createAudioRelay, type AudioRelay } from './relay';
