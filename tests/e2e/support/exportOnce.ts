import { existsSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from '@/scripts/expo';

/** Exports the dev app for the web, unless `E2E_WEB_ROOT` names an export to use again. */
export default async function exportOnce() {
  const named = process.env.E2E_WEB_ROOT;
  if (named && existsSync(named)) return;

  const webRoot = path.resolve(named ?? '.cache/e2e-web');
  await runExpo(['export', '--platform', 'web', '--output-dir', webRoot, 'dev/app'], {
    SAYWREN_GOOGLE_WEB_CLIENT_ID: 'saywren-e2e',
  });
  process.env.E2E_WEB_ROOT = webRoot;
}
