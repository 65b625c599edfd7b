import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import type { Cancel } from '@/domain/clock';

interface HeldExit {
  proceed: () => void;
}

/** A browser's Back button resets the router, which asks no screen. Phones have no `navigation`. */
function holdBrowserBack(
  isInView: () => boolean,
  hold: (exit: HeldExit) => void
): Cancel | undefined {
  if (!('navigation' in globalThis)) return undefined;

  function onNavigate(event: NavigateEvent) {
    const isButton = event.navigationType === 'traverse' && event.userInitiated;
    if (!isButton || !event.cancelable || !isInView()) return;
    event.preventDefault();
    const { key } = event.destination;
    hold({ proceed: () => navigation.traverseTo(key) });
  }

  navigation.addEventListener('navigate', onNavigate);
  return () => navigation.removeEventListener('navigate', onNavigate);
}

/** While active, stops each attempt to close the screen and keeps it for the caller to settle. */
export function useHeldExit(isActive: boolean) {
  const screen = useNavigation();
  const [held, setHeld] = useState<HeldExit>();

  usePreventRemove(isActive, ({ data }) =>
    setHeld({ proceed: () => screen.dispatch(data.action) })
  );
  useEffect(() => {
    if (isActive) return holdBrowserBack(() => screen.isFocused(), setHeld);
  }, [isActive, screen]);

  const stay = () => setHeld(undefined);
  const leave = () => {
    setHeld(undefined);
    held?.proceed();
  };
  return { isHeld: held !== undefined, stay, leave };
}
