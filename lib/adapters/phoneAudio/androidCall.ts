// The app's side of native/ongoing-call. iOS does all of this through its audio session.
import { requireNativeModule } from 'expo';
import { AppRegistry, Platform } from 'react-native';

import type { Defer } from '@/lib/audio/scope';
import type { OngoingCallNotice } from '@/lib/ports/callAudio';

/** Named in OngoingCallService.kt too. */
const TASK_NAME = 'OngoingCall';

interface OngoingCallModule {
  isInPhoneCall(): boolean;
  enterCallMode(): Promise<void>;
  leaveCallMode(): Promise<void>;
  startService(title: string, text: string, usesMicrophone: boolean): Promise<void>;
}

const android =
  Platform.OS === 'android' ? requireNativeModule<OngoingCallModule>('OngoingCall') : null;
let callEnded = Promise.resolve();

// The service lasts as long as this task. Without one, Android stops the socket's heartbeat timer.
if (android) AppRegistry.registerHeadlessTask(TASK_NAME, () => () => callEnded);

/** Android raises no error during a phone call: it hands the app a silent microphone. */
export function refuseDuringPhoneCall(): void {
  if (android?.isInPhoneCall()) throw new Error('A phone call has the sound');
}

/** Android's speech recogniser takes the audio focus each time that it starts to listen. */
export function couldRecognizerHaveInterrupted(): boolean {
  return android !== null && !android.isInPhoneCall();
}

/** Android cancels echo in this mode. The sound goes to a headset, or else the loudspeaker. */
export async function enterCallMode(defer: Defer): Promise<void> {
  defer(() => android?.leaveCallMode());
  await android?.enterCallMode();
}

export async function keepRunningWhenLocked(
  defer: Defer,
  { title, text }: OngoingCallNotice,
  usesMicrophone: boolean
): Promise<void> {
  callEnded = new Promise((end) => defer(end));
  await android?.startService(title, text, usesMicrophone);
}
