import * as z from 'zod';

import type { LangCode } from '@/domain/languages';

import { idSchema } from './common';

const READING_LANGS = ['zh', 'ja', 'hi'] as const;
export type ReadingLang = (typeof READING_LANGS)[number];

export function hasReadings(lang: LangCode): lang is ReadingLang {
  return READING_LANGS.some((readingLang) => readingLang === lang);
}

export const aboutLineSchema = z.object({ lineId: idSchema });

export interface Translation {
  text: string;
  lang: LangCode;
}

export interface ReadingPiece {
  text: string;
  /** Null for what needs none: kana, spaces and punctuation. */
  reading: string | null;
}

/** The pieces' texts, joined, are exactly the line. */
export type Reading = ReadingPiece[];

export interface LineReading {
  pieces: Reading;
  /** A Japanese line in Latin letters. The other languages' readings are in those already. */
  romaji: string | null;
}

/** What has been worked out for a line so far. */
export interface LineHelp {
  translation?: Translation;
  reading?: Reading;
}
