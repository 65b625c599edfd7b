import type { LangCode } from '@/domain/languages';
import { languagesOf } from '@/domain/partnerLevel';
import { useProfile } from '@/hooks/useProfile';

import { langOfScript } from '../logic/script';

export function useScriptLang(text: string): LangCode | undefined {
  const profile = useProfile();
  return langOfScript(text, [profile.activeLang, ...languagesOf(profile)]);
}
