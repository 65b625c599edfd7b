export { startSession } from './data/sessions';
export { cacheTurn, forgetTranscript, useTranscript } from './data/transcripts';
export { useHints } from './data/useHints';
export { TutorChatScreen } from './ui/chat/TutorChatScreen';
export { GrowingBubble } from './ui/transcript/GrowingBubble';
export { TranscriptRow } from './ui/transcript/TranscriptRow';
