const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const featureZones = readdirSync('src/features').map((featureName) => ({
  target: `./src/features/${featureName}`,
  from: './src/features',
  except: [...new Set([`./${featureName}`, './poster'])],
  message: 'Features import only poster. Compose them in a route.',
}));

const layerZones = [
  {
    target: ['./index.ts', './src', './modules'],
    from: ['./dev', './test', './e2e', './benchmarks', './scripts'],
    message: 'Production code imports no development code.',
  },
  {
    target: './src/!(adapters)/**',
    from: ['./src/adapters', './modules'],
    message: 'Only entry points import adapters. Use the injected service.',
  },
  {
    target: './src/domain',
    from: './src',
    except: ['./domain'],
    message: 'The domain layer imports no other layer.',
  },
  {
    target: './src/components/ui',
    from: ['./src/stores', './src/features'],
    message: 'UI primitives hold no app state.',
  },
  {
    target: ['./src/stores', './src/effects', './src/persistence'],
    from: ['./src/app', './src/features', './src/components'],
    message: 'State layers import no views.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const missingHermesApis = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((api) => ({ ...api, message: HERMES_MESSAGE }));

module.exports = defineConfig([
  globalIgnores([
    'android',
    'ios',
    'build',
    'assets/generated',
    'dev/dist',
    '**/.expo',
    'test-results',
  ]),
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**', 'modules/**', 'dev/**'],
    rules: { 'no-restricted-properties': ['error', ...missingHermesApis] },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|zustand)($|[-/])', message: 'The domain is pure.' }] },
      ],
    },
  },
]);
