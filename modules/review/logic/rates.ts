export function perHundredWords(mistakes: number, words: number): number {
  return words === 0 ? 0 : (100 * mistakes) / words;
}
