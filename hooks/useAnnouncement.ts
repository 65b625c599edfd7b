import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Correction } from '@/schemas/corrections';

/** Has a phone's screen reader say a message as it appears. Browsers do that for `role="alert"`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Says an answer and then its cards, as one announcement, since a second would cut off the first. */
export function useFeedbackAnnouncement(
  answer: string | undefined,
  cards: Correction[] = []
): void {
  const { t } = useTranslation('common');
  const fixes = cards.map(({ corrected, reason }) =>
    t('correction.announcement', { corrected, reason })
  );
  useAnnouncement([answer, ...fixes].join('\n').trim());
}
