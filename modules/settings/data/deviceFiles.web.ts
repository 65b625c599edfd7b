import type { ImagePickerAsset } from 'expo-image-picker';

export function pictureBody({ file }: ImagePickerAsset): Promise<BodyInit | undefined> {
  return Promise.resolve(file);
}

/** Downloads the file. */
export function handOverJson(name: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}
