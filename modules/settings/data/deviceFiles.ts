import { Directory, File, Paths } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { useSession } from '@/state/session';

const sharedFolder = () => new Directory(Paths.cache, 'exports');

// Not sooner: on Android the app that was chosen may read the file after the sheet has closed.
useSession.subscribe(({ status }) => {
  if (status === 'signedOut' && sharedFolder().exists) sharedFolder().delete();
});

export function pictureBody({ uri }: ImagePickerAsset): Promise<BodyInit | undefined> {
  return new File(uri).bytes();
}

/** Offers the file in the share sheet, from where it can be saved or sent. */
export async function handOverJson(name: string, json: string): Promise<void> {
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
