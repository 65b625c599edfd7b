import type { LangCode } from '@/domain/languages';
import type { InputMode, SavedCorrection, TranscriptLine } from '@/schemas/tutor';

interface ListedCorrection extends SavedCorrection {
  reasonLang: LangCode;
  inputMode: InputMode;
}

export function correctionsIn(lines: TranscriptLine[]): ListedCorrection[] {
  return lines.flatMap((line) => {
    if (line.role === 'tutor') return [];
    const { reasonLang, inputMode } = line;
    return line.corrections.map((card) => ({ ...card, reasonLang, inputMode }));
  });
}
