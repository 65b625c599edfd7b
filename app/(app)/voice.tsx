export { VoicePracticeScreen as default } from '@/modules/voice';
