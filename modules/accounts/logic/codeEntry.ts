import { CODE_LENGTH, codeDigits } from '@/schemas/signIn';

export interface CodeEntry {
  code: string;
  /** The cell that takes the next digit. */
  cell: number;
}

function entry(code: string, cell: number): CodeEntry {
  return { code: code.slice(0, CODE_LENGTH), cell: Math.min(cell, CODE_LENGTH - 1) };
}

/** A digit or a whole code may land beside what the cell held, on either side of it. */
function withoutHeld(digits: string, held: string | undefined): string {
  const isBesideHeld = digits.length === 2 || digits.length === CODE_LENGTH + 1;
  if (held === undefined || !isBesideHeld) return digits;
  return digits.startsWith(held) ? digits.slice(1) : digits.slice(0, -1);
}

/** What the code becomes when the text of its focused cell changes to `cellText`. */
export function afterTyping({ code, cell }: CodeEntry, cellText: string): CodeEntry {
  const at = Math.min(cell, code.length);
  if (cellText === '') return entry(code.slice(0, at), at);

  const added = withoutHeld(codeDigits(cellText), code[at]);
  if (added.length >= CODE_LENGTH) return entry(added, CODE_LENGTH);

  const end = at + added.length;
  return entry(code.slice(0, at) + added + code.slice(end), end);
}

export function withoutLastDigit(code: string): CodeEntry {
  const rest = code.slice(0, -1);
  return entry(rest, rest.length);
}
