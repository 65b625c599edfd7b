import type { LangCode } from '@/domain/languages';

import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { hi } from './hi';
import { ja } from './ja';
import type { Decks } from './types';
import { zh } from './zh';

export const DECKS: Record<LangCode, Decks> = { en, es, hi, de, zh, fr, ja };
