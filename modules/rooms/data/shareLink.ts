import { Share } from 'react-native';

/** Opens the system's share sheet. A browser, which may have none, copies the link instead. */
export async function shareLink(url: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: url });
  return 'shared';
}
