import { NATIVE_NAMES, type LangCode } from '@/domain/languages';
import { LEVELS, type Level } from '@/domain/levels';

import type { IconName } from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  lang?: LangCode;
}

export const LEVEL_CHOICES: Choice<Level>[] = LEVELS.map((level) => ({
  value: level,
  label: level,
}));

export function languageChoices(langs: readonly LangCode[]): Choice<LangCode>[] {
  return langs.map((lang) => ({ value: lang, label: NATIVE_NAMES[lang], lang }));
}

export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
