import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

// Safari ends the composition before it reports the Enter that confirmed it, and marks it so.
const IME_KEY_CODE = 229;

/** react-native-web presses only buttons with Space; checkboxes, radios and switches need it too. */
export function pressOnSpace(press: () => void): object | undefined {
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) press();
  }
  return Platform.select({ web: { onKeyDown } });
}

/** In a browser Enter sends and Shift+Enter breaks the line. A phone's Return key only breaks it. */
export function sendOnEnter(send: () => void): object | undefined {
  function onKeyPress(event: KeyboardEvent) {
    const isComposing = event.nativeEvent.isComposing || event.keyCode === IME_KEY_CODE;
    if (event.key !== 'Enter' || event.shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }
  return Platform.select({ web: { onKeyPress } });
}
