import type { KnipConfig } from 'knip';

const config: KnipConfig = {
  entry: [
    // Found by Expo and Metro, by their names.
    'app/**/*.{ts,tsx}',
    '**/*.web.{ts,tsx}',
    '{babel,metro}.config.js',
    'dev/app/{index.tsx,*.config.js}',
    // Loaded by a browser, by their addresses.
    'public/**/*.js',
    'scripts/web/*.js',
    // Bundled, forked or required by their paths.
    'backend/main.ts',
    'bench/*.bench.ts',
    'bench/audio/callPage.ts',
    'bench/crowd/bareHome.ts',
    'dev/stand-ins/speech/espeakWorker.mjs',
    'lib/adapters/phoneAudio/tests/mockAudioApi.ts',
    'tests/access/table/*.ts',
    'tests/native/support/serverProcess.ts',
  ],
  // The dev app makes a copy of public/ when it starts.
  project: ['**/*.{js,mjs,ts,tsx}', '!dev/app/public/**'],
  // A Babel plugin that is named inside jest.config.js, where knip does not look for one.
  ignoreDependencies: ['babel-plugin-dynamic-import-node'],
};

export default config;
