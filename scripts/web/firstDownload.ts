import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

export const FIRST_DOWNLOAD_MAX_KB = 700;

/** The gzipped size of all the scripts that the page loads before it draws anything. */
export async function firstDownloadKb(webRoot: string): Promise<number> {
  const page = await readFile(path.join(webRoot, 'index.html'), 'utf8');
  let bytes = 0;
  for (const [address] of page.matchAll(/(?<=<script src=")[^"]+/g)) {
    bytes += gzipSync(await readFile(path.join(webRoot, address))).length;
  }
  return bytes / 1000;
}
