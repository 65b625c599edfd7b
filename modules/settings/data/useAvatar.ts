import { useMutation } from '@tanstack/react-query';
import {
  launchImageLibraryAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { useState } from 'react';

import { AVATAR_MAX_BYTES, type Profile } from '@/schemas/accounts';
import { api, http } from '@/state/server';
import { setProfile } from '@/state/session';

import { pictureBody } from './deviceFiles';

// Cropping also turns an iPhone's HEIC, which the server cannot read, into a JPEG.
const SQUARE_PHOTO: ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
  quality: 0.8,
};

async function saveAvatar(picture: ImagePickerAsset | null): Promise<Profile> {
  if (!picture) return api.profile.removeAvatar.mutate();
  return http<Profile>('PUT', '/avatar', { body: await pictureBody(picture) });
}

export function useAvatar() {
  const [pickProblem, setPickProblem] = useState<'tooLarge' | 'unreadable'>();
  const save = useMutation({ mutationFn: saveAvatar, onSuccess: setProfile });

  function replaceWith(picture: ImagePickerAsset | null) {
    const isTooLarge = (picture?.fileSize ?? 0) > AVATAR_MAX_BYTES;
    setPickProblem(isTooLarge ? 'tooLarge' : undefined);
    if (!isTooLarge) save.mutate(picture);
  }

  async function choose() {
    save.reset();
    try {
      const picture = (await launchImageLibraryAsync(SQUARE_PHOTO)).assets?.[0];
      if (picture) replaceWith(picture);
    } catch {
      setPickProblem('unreadable');
    }
  }

  return {
    choose: () => void choose(),
    remove: () => replaceWith(null),
    isSaving: save.isPending,
    saveError: save.error,
    pickProblem,
  };
}
