import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import type { Recogniser } from '@/lib/ports/recogniser';

import { hasRecognition, startRun } from './recognition/run';

// iOS asks for speech recognition apart from the microphone.
async function isAllowed(): Promise<boolean> {
  // On Android even a needless request sends the app to the background, which pauses a call.
  if ((await ExpoSpeechRecognitionModule.getPermissionsAsync()).granted) return true;
  return (await ExpoSpeechRecognitionModule.requestPermissionsAsync()).granted;
}

export const recogniser: Recogniser = {
  async prepare() {
    if (!(await isAllowed())) return 'denied';
    return hasRecognition() ? null : 'noRecogniser';
  },
  start: startRun,
};
