import { createHash } from 'node:crypto';
import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const REGISTRATION = 'register-service-worker.js';

async function addressesIn(webRoot: string): Promise<string[]> {
  const entries = await readdir(webRoot, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => path.relative(webRoot, path.join(parentPath, name)))
    .map((file) => `/${file.replaceAll(path.sep, '/')}`)
    .sort();
}

/** Gives a finished export the worker that lets it open offline. */
export async function addServiceWorker(webRoot: string): Promise<void> {
  const pageFile = path.join(webRoot, 'index.html');
  const page = await readFile(pageFile, 'utf8');
  const tag = `<script src="/${REGISTRATION}" defer></script>`;
  await writeFile(pageFile, page.replace('</body>', `${tag}</body>`));
  await copyFile('scripts/web/registerServiceWorker.js', path.join(webRoot, REGISTRATION));

  const files = await addressesIn(webRoot);
  const version = createHash('sha256').update(page).update(files.join()).digest('hex');
  const worker = await readFile('scripts/web/serviceWorker.js', 'utf8');
  const preamble = `const APP = ${JSON.stringify({ version, files })};\n`;
  await writeFile(path.join(webRoot, 'service-worker.js'), preamble + worker);
}
