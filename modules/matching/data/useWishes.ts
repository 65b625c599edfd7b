import { useProfile } from '@/hooks/useProfile';
import { partnerWishesSchema, type PartnerWishes } from '@/schemas/matching';
import { storedValue, useStoredValue } from '@/state/accountStorage';

import { wishesFor } from '../logic/wishes';

const remembered = storedValue('matching.wishes', partnerWishesSchema.nullable(), null);

export function useWishes(): [PartnerWishes, (wishes: PartnerWishes) => void] {
  const wishes = wishesFor(useProfile(), useStoredValue(remembered));
  return [wishes, (changed) => void remembered.set(changed)];
}
