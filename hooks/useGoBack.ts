import { useRouter, type Href } from 'expo-router';
import { useCallback } from 'react';

/** After a reload or a deep link there is nothing to go back to, so `fallback` opens instead. */
export function useGoBack(fallback: Href = '/'): () => void {
  const router = useRouter();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace(fallback);
  }, [router, fallback]);
}
