import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormats, type Formats } from '@/lib/i18n/formats';
import { usePorts } from '@/lib/ports';

/** Dates, durations, numbers and prices in the interface language. */
export function useFormat(): Formats {
  const { clock } = usePorts();
  const { t, i18n } = useTranslation('shell');
  const locale = i18n.language;

  return useMemo(() => {
    const dayNames = { today: t('days.today'), yesterday: t('days.yesterday') };
    return createFormats({ locale, clock, dayNames });
  }, [locale, clock, t]);
}
