import { useTranslation } from 'react-i18next';

import type { Person } from '@/schemas/accounts';

export function useNameOf(): (person: Person) => string {
  const { t } = useTranslation('common');
  return (person) => (person.isDeleted ? t('deletedUser') : person.displayName);
}
