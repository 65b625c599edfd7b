import type { LangCode } from '@/domain/languages';
import type { SavedCorrection, TranscriptLine } from '@/schemas/tutor';

export interface ListedCorrection extends SavedCorrection {
  reasonLang: LangCode;
}

export function correctionsIn(lines: TranscriptLine[]): ListedCorrection[] {
  return lines.flatMap((line) => {
    if (line.role === 'tutor') return [];
    return line.corrections.map((card) => ({ ...card, reasonLang: line.reasonLang }));
  });
}
