import { AudioManager } from 'react-native-audio-api';

import type { Defer } from '@/lib/audio/scope';

import { refuseDuringPhoneCall } from './androidCall';

let holderCount = 0;

async function release(): Promise<void> {
  holderCount -= 1;
  if (holderCount > 0) return;
  AudioManager.observeAudioInterruptions(false);
  // Left as it is, the category would send a line replayed later to the call's quiet route.
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'spokenAudio' });
  await AudioManager.setAudioSessionActivity(false);
}

/** Takes the app's one audio session (iOS) or the audio focus (Android), which pauses other apps. */
export async function holdSystemSession(defer: Defer): Promise<void> {
  refuseDuringPhoneCall();
  holderCount += 1;
  defer(release);

  // This category plays whatever the silent switch says.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    iosMode: 'voiceChat',
    iosOptions: ['defaultToSpeaker', 'allowBluetoothHFP'],
    iosAllowHaptics: true,
  });
  await AudioManager.setAudioSessionActivity(true);
  if (holderCount === 1) AudioManager.observeAudioInterruptions('gainTransient');
}
