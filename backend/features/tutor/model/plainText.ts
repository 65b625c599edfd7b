const FROM_START_OF_JSON = /(?:\[\s*)?\{.*|\[\s*".*|"(?:reply|corrections|original|reason)"\s*:.*/s;
const FENCE = /```\w*/g;
const TAG = /<\/?[a-z|][\w|]*\/?>/gi;
const LINE_MARK = /^[ \t]*(?:#+|>|-)[ \t]+/gm;
const LINK_ADDRESS = /\]\([^)]*\)?/g;
const INLINE_MARK = /[*`[\]}]|~~|(?<![a-z\d_])_+|_+(?![a-z\d_])/gi;
const UNPRINTABLE = /(?!\s)[\p{Cc}\p{Cs}]/gu;

// An ending that the next few characters may turn into one of the marks above.
const UNDECIDED_ENDING = /<\/?[\w|]*\/?$|"\w*(?:"\s*(?::\s*)?)?$|[#>_~-]+$/;

/** One paragraph that can be shown and spoken: no Markdown, tags or JSON. */
export function toPlainText(text: string): string {
  return text
    .replace(UNPRINTABLE, '')
    .replace(FROM_START_OF_JSON, '')
    .replace(FENCE, '')
    .replace(TAG, '')
    .replace(LINE_MARK, '')
    .replace(LINK_ADDRESS, '')
    .replace(INLINE_MARK, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The part of a growing text that will read the same however the text goes on. */
export function toSettledPlainText(textSoFar: string): string {
  return toPlainText(textSoFar).replace(UNDECIDED_ENDING, '').trimEnd();
}
