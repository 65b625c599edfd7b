import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

export type Hider = 'navigation' | 'background';

/**
 * Tells when the screen is left or covered, or the app goes to the background, and when it is in
 * sight again. Both listeners must keep their identity between renders.
 */
export function useOutOfSight(onHidden: (by: Hider) => void, onShown?: () => void): void {
  useFocusEffect(
    useCallback(() => {
      onShown?.();
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') onHidden('background');
        if (state === 'active') onShown?.();
      });
      return () => {
        subscription.remove();
        onHidden('navigation');
      };
    }, [onHidden, onShown])
  );
}
