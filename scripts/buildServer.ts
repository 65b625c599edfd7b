import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const outdir = process.argv[2] ?? 'dist/server';

rmSync(path.join(outdir, 'migrations'), { recursive: true, force: true });
buildSync({
  entryPoints: ['backend/main.ts'],
  outdir,
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
  sourcemap: true,
});
cpSync('backend/db/migrations', path.join(outdir, 'migrations'), { recursive: true });
