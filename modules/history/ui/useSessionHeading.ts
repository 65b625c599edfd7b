import { useTranslation } from 'react-i18next';

import { NATIVE_NAMES } from '@/domain/languages';
import { useFormat } from '@/hooks/useFormat';
import type { AiSession } from '@/schemas/tutor';

export function useSessionHeading({ kind, lang, situation, startedAt }: AiSession) {
  const { t } = useTranslation('history');
  const format = useFormat();
  return {
    title: situation ? t(`titlesInSituation.${kind}`, { situation }) : t(`titles.${kind}`),
    subtitle: t('when', {
      language: NATIVE_NAMES[lang],
      day: format.day(startedAt),
      time: format.time(startedAt),
    }),
  };
}
