import { useTranslation } from 'react-i18next';

import { isSuggestedInterest } from '@/domain/interests';

export function useInterestLabel(): (interest: string) => string {
  const { t } = useTranslation('common');
  return (interest) => (isSuggestedInterest(interest) ? t(`interests.${interest}`) : interest);
}
