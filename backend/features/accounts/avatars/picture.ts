import sharp from 'sharp';

import { Refusal } from '@/backend/platform';

const AVATAR_SIDE_PX = 256;
const MAX_INPUT_PIXELS = 120_000_000;

// Photos only: the loaders for SVG and other document formats have no business with uploads.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

/** A small upright square. Encoding it afresh leaves the location and all other metadata behind. */
export async function toAvatarImage(upload: Buffer): Promise<Buffer> {
  try {
    return await sharp(upload, { limitInputPixels: MAX_INPUT_PIXELS, failOn: 'error' })
      .autoOrient()
      .resize(AVATAR_SIDE_PX, AVATAR_SIDE_PX)
      .webp()
      .toBuffer();
  } catch {
    throw new Refusal('BAD_REQUEST', 'accounts:refusals.avatarNotImage');
  }
}
