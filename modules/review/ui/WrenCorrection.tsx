import { CorrectionCard } from '@/components/CorrectionCard';
import type { LangCode } from '@/domain/languages';
import type { InputMode, SavedCorrection } from '@/schemas/tutor';

import { DismissButton } from './DismissButton';

interface WrenCorrectionProps extends SavedCorrection {
  lang: LangCode;
  reasonLang: LangCode;
  inputMode: InputMode;
}

export function WrenCorrection({ id, dismissed, inputMode, ...card }: WrenCorrectionProps) {
  const dismissal = <DismissButton correctionId={id} source={inputMode} dismissed={dismissed} />;
  return <CorrectionCard {...card} footer={dismissal} />;
}
