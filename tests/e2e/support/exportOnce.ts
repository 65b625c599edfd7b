import { existsSync } from 'node:fs';
import path from 'node:path';

import { exportWeb } from '@/scripts/web/exportWeb';

/** Exports the dev app for the web, unless `E2E_WEB_ROOT` names an export to use again. */
export default async function exportOnce() {
  const named = process.env.E2E_WEB_ROOT;
  if (named && existsSync(named)) return;

  const webRoot = path.resolve(named ?? '.cache/e2e-web');
  await exportWeb('dev/app', webRoot, { SAYWREN_GOOGLE_WEB_CLIENT_ID: 'saywren-e2e' });
  process.env.E2E_WEB_ROOT = webRoot;
}
