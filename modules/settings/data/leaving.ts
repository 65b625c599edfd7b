import { api } from '@/state/server';
import { signOut } from '@/state/session';

import { handOverJson } from './deviceFiles';

export async function exportMyData(): Promise<void> {
  const everything = await api.account.export.mutate();
  await handOverJson('saywren-data.json', JSON.stringify(everything, null, 2));
}

export async function deleteMyAccount(confirmation: string): Promise<void> {
  await api.account.delete.mutate({ confirmation });
  signOut();
}
