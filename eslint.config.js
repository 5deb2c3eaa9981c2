const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { readdirSync } = require('node:fs');

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  ['routes'],
  ['screens'],
  ['modules', 'store'],
  ['api', 'services', 'components'],
  ['theme', 'i18n'],
];
const TEST_FILES = ['**/*.test.*', 'src/testing/**', 'e2e/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((name) => `src/${name}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((name) => `src/${name}`),
}));
const screenZones = readdirSync('src/screens').map((name) => ({
  target: `src/screens/${name}`,
  from: 'src/screens',
  except: [name],
}));
const devZone = { target: ['src', 'index.ts'], from: ['dev', 'src/testing'] };

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/.venv',
    '**/dist',
    '**/.expo',
    'dev/public',
    'src/api/generated.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...screenZones, devZone] }],
    },
  },
]);
