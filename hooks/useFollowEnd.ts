import { useCallback, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const NEAR_END = 48;

/**
 * Keeps a list at its end while it grows or the keyboard shrinks it, until the reader scrolls back.
 * FlashList's own autoscroll lets go when only the list's height changes.
 */
export function useFollowEnd(scrollToEnd: () => void) {
  const position = useRef({ isFollowing: true, offset: 0 });

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const { isFollowing, offset } = position.current;
    const isNearEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END;
    const wentBack = contentOffset.y < offset;
    position.current = {
      isFollowing: isNearEnd || (isFollowing && !wentBack),
      offset: contentOffset.y,
    };
  }

  function keepUp() {
    if (position.current.isFollowing) scrollToEnd();
  }

  const follow = useCallback(() => {
    position.current.isFollowing = true;
    scrollToEnd();
  }, [scrollToEnd]);

  return { follow, keepUp, onScroll };
}
