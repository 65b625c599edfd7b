import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '@/components/Button';
import { storedValue, useStoredValue } from '@/state/accountStorage';

import { CommunityRulesScreen } from './CommunityRulesScreen';

const hasAgreed = storedValue('agreedToRules', z.boolean(), false);

/** For a screen that leads into a room. It is not mounted, so takes no seat, while one reads. */
export function afterCommunityRules(GatedScreen: ComponentType): ComponentType {
  return function RulesGate() {
    const { t } = useTranslation('safety');
    if (useStoredValue(hasAgreed)) return <GatedScreen />;

    const agree = <Button label={t('rules.agree')} onPress={() => void hasAgreed.set(true)} />;
    return <CommunityRulesScreen backTo="/rooms" footer={agree} />;
  };
}
