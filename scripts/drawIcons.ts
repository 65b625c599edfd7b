// Draws the app's icons from the mark. After changing the mark: npm run icons
import sharp from 'sharp';

import { gradients } from '@/config/theme';

const MARK = 'assets/wren.svg';
const MARK_DENSITY_DPI = 600;

interface IconRecipe {
  name: string;
  size: number;
  /** How much of the icon's width the mark takes. */
  markShare: number;
  /** Left out, the ground is transparent and the app's config gives it a colour. */
  ground?: { cornerRadius: number };
}

const ICONS: IconRecipe[] = [
  { name: 'icon', size: 1024, markShare: 0.75, ground: { cornerRadius: 0 } },
  { name: 'favicon', size: 64, markShare: 0.875, ground: { cornerRadius: 14 } },
  // Android may crop all but the middle 61%.
  { name: 'adaptive-icon', size: 1024, markShare: 0.5 },
  { name: 'splash-icon', size: 512, markShare: 0.875 },
];

function groundSvg({ size, ground }: IconRecipe): string {
  const square = ground
    ? `<rect width="100%" height="100%" rx="${ground.cornerRadius}" fill="url(#green)"/>`
    : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <linearGradient id="green" x2="1" y2="1">
      <stop stop-color="${gradients.welcome[0]}"/>
      <stop offset="1" stop-color="${gradients.green[0]}"/>
    </linearGradient>
    ${square}
  </svg>`;
}

async function draw(icon: IconRecipe): Promise<void> {
  const mark = await sharp(MARK, { density: MARK_DENSITY_DPI })
    .resize(icon.size * icon.markShare)
    .toBuffer();
  await sharp(Buffer.from(groundSvg(icon)))
    .composite([{ input: mark }])
    .toFile(`assets/${icon.name}.png`);
}

void Promise.all(ICONS.map(draw));
