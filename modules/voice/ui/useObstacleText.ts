import { useTranslation } from 'react-i18next';

import type { LangCode } from '@/domain/languages';

import type { Obstacle } from '../logic/state';

export function useObstacleText(obstacle: Obstacle, lang: LangCode) {
  const { t } = useTranslation(['voice', 'common']);
  const language = t(`common:languages.${lang}`);
  return {
    title: t(`obstacles.${obstacle}.title`),
    message: t(`obstacles.${obstacle}.message`, { language }),
  };
}
