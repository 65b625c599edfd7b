const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const SHARED = ['schemas', 'domain', 'locales'];

// Each layer of the app may import only the ones after it.
const APP_LAYERS = [['app'], ['modules'], ['components', 'hooks', 'state'], ['lib'], ['config']];
const APP = APP_LAYERS.flat();

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: APP_LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run one way: app, modules, components/hooks/state, lib, config.',
}));

function featureZones(parent, entries) {
  const folders = readdirSync(parent, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => `${parent}/${name}`);

  return folders.map((folder) => ({
    target: ['app', ...folders.filter((other) => other !== folder)],
    from: folder,
    except: entries,
    message: `Reach another feature through its ${entries.join(' or ')}.`,
  }));
}

const zones = [
  ...layerZones,
  ...featureZones('modules', ['index.ts']),
  ...featureZones('backend/features', ['index.ts', 'tables.ts']),
  { target: APP, from: 'backend', except: ['trpc/api.ts'] },
  { target: 'backend', from: APP.filter((folder) => folder !== 'config') },
  // The console wears the app's colours.
  { target: 'backend', from: 'config', except: ['theme'] },
  { target: SHARED, from: [...APP, 'backend'] },
  {
    target: [...APP, ...SHARED, 'backend', 'index.tsx', 'Root.tsx'],
    from: ['dev', 'tests', 'bench', 'eval'],
    message: 'Nothing that ships may import a stand-in or a tool.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results', 'ios', 'android']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/tests/**'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // An adapter that happens to answer at once still has to fit an asynchronous port.
      '@typescript-eslint/require-await': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: [...APP, ...SHARED, 'backend'].map((folder) => `${folder}/**/*.{ts,tsx}`),
    rules: { 'no-console': 'error', 'no-restricted-globals': ['error', '__DEV__'] },
  },
]);
