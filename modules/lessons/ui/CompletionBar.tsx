import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ProgressBar';
import type { ModuleSummary } from '@/schemas/lessons';

export function CompletionBar({ module, inverse }: { module: ModuleSummary; inverse?: boolean }) {
  const { t } = useTranslation('lessons');
  const fraction = module.currentStep / module.stepCount;
  return <ProgressBar label={t('player.progress')} fraction={fraction} inverse={inverse} />;
}
