const USUAL_ROOT_SIZE_PX = 16;

// A browser does not report a change of its text size, so it is read once.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE_PX;

export function useTextScale(): number {
  return scale;
}
