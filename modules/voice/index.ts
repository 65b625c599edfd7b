export { VoicePracticeScreen } from './ui/VoicePracticeScreen';
