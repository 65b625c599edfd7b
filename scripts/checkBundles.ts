import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './expo';
import { FIRST_DOWNLOAD_MAX_KB, firstDownloadKb } from './web/firstDownload';

const PHONE_EXPORT = '.cache/phone-bundles';
const DEV_TRACE = /\/dev\/(logins|mail|receipt|info|clock)|Test logins|Stand-in (tutor|store)/;

function assertNoDevCode(folder: string): void {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  const bundles = files.filter((file) => /\.(js|hbc)$/.test(file));
  assert(bundles.length > 0, `${folder} holds no bundle`);

  for (const bundle of bundles) {
    const trace = readFileSync(path.join(folder, bundle), 'latin1').match(DEV_TRACE);
    assert(!trace, `${folder}/${bundle} holds dev code: ${trace?.[0]}`);
  }
  console.log(`${folder}: no stand-in or test login`);
}

async function exportForPhones(): Promise<void> {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  await runExpo(['export', ...platforms, ...bytecode, '--output-dir', PHONE_EXPORT]);
}

async function checkBundles(): Promise<void> {
  assert(existsSync('dist/web'), 'There is nothing to check yet. Run `npm run build` first.');
  assertNoDevCode('dist/server');
  assertNoDevCode('dist/web');

  const downloadKb = Math.ceil(await firstDownloadKb('dist/web'));
  console.log(`dist/web: ${downloadKb} kB of gzipped JavaScript before the first screen`);
  assert(downloadKb <= FIRST_DOWNLOAD_MAX_KB, `That is over ${FIRST_DOWNLOAD_MAX_KB} kB`);

  await exportForPhones();
  assertNoDevCode(`${PHONE_EXPORT}/_expo/static/js/ios`);
  assertNoDevCode(`${PHONE_EXPORT}/_expo/static/js/android`);
}

void checkBundles();
