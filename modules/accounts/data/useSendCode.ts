import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useInterfaceLang } from '@/state/interfaceLang';

import { requestCode } from './signInCalls';

export function useSendCode() {
  const { lang: interfaceLang } = useInterfaceLang();
  return useMutation({
    mutationFn: (email: string) => requestCode({ email, attemptId: randomUUID(), interfaceLang }),
  });
}
