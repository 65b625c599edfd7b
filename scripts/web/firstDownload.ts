import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { LANG_CODES } from '@/domain/languages';

export const FIRST_DOWNLOAD_MAX_KB = 700;

async function gzippedKb(file: string): Promise<number> {
  return gzipSync(await readFile(file)).length / 1000;
}

async function largestTranslationKb(webRoot: string): Promise<number> {
  const folder = path.join(webRoot, '_expo/static/js/web');
  const sizes = (await readdir(folder))
    .filter((chunk) => LANG_CODES.some((lang) => chunk.startsWith(`${lang}-`)))
    .map((chunk) => gzippedKb(path.join(folder, chunk)));
  return Math.max(0, ...(await Promise.all(sizes)));
}

/** The gzipped size of all the scripts that the page loads before it draws anything, at most. */
export async function firstDownloadKb(webRoot: string): Promise<number> {
  const page = await readFile(path.join(webRoot, 'index.html'), 'utf8');
  let kb = await largestTranslationKb(webRoot);
  for (const [address] of page.matchAll(/(?<=<script src=")[^"]+/g)) {
    kb += await gzippedKb(path.join(webRoot, address));
  }
  return kb;
}
