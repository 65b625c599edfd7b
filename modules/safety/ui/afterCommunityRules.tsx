import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '@/components/Button';
import { storedValue, useStoredValue } from '@/state/accountStorage';

import { CommunityRules, CommunityRulesScreen } from './CommunityRulesScreen';

const hasAgreed = storedValue('agreedToRules', z.boolean(), false);

export function useHasAgreedToRules(): boolean {
  return useStoredValue(hasAgreed);
}

function AgreeButton() {
  const { t } = useTranslation('safety');
  return <Button label={t('rules.agree')} onPress={() => void hasAgreed.set(true)} />;
}

/** For a sheet whose next step reserves a seat, which would lapse while one read the rules. */
export function RulesAgreement() {
  return (
    <>
      <CommunityRules />
      <AgreeButton />
    </>
  );
}

/** For a screen that leads into a room. It is not mounted, so takes no seat, while one reads. */
export function afterCommunityRules(GatedScreen: ComponentType): ComponentType {
  return function RulesGate() {
    if (useHasAgreedToRules()) return <GatedScreen />;
    return <CommunityRulesScreen backTo="/rooms" footer={<AgreeButton />} />;
  };
}
