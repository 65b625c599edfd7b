import { useTextScale } from './useTextScale';

/** The reader's text is so large that decoration beside it should give up its room. */
export function useLargeText(): boolean {
  return useTextScale() >= 1.5;
}
