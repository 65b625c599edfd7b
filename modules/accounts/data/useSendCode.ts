import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { langSchema } from '@/schemas/common';

import { requestCode } from './signInCalls';

export function useSendCode() {
  const { i18n } = useTranslation();
  return useMutation({
    mutationFn: (email: string) =>
      requestCode({
        email,
        attemptId: randomUUID(),
        interfaceLang: langSchema.parse(i18n.language),
      }),
  });
}
