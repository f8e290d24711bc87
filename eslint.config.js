const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');
const { readdirSync } = require('node:fs');
const path = require('node:path');

// A layer of src/ may import only the layers before it.
const LAYERS = [
  'domain',
  'services',
  'store',
  'theme',
  'hooks',
  'components',
  'screens',
  'navigation',
];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(index + 1).map((laterLayer) => `./src/${laterLayer}`),
}));

const screenZones = readdirSync(path.join(__dirname, 'src/screens')).map((screenName) => ({
  target: `./src/screens/${screenName}`,
  from: './src/screens',
  except: [`./${screenName}`],
}));

const releaseZones = [
  {
    target: ['./index.js', './App.js', './src', './watch', './modules'],
    from: ['./dev', './test', './benchmarks', './scripts'],
  },
  { target: './src', from: ['./watch', './App.js'] },
  { target: './watch', from: ['./src/screens', './src/navigation'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/public', 'server', 'test-results', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...screenZones, ...releaseZones] },
      ],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', '@react*', 'expo*', '@shopify/*'] },
      ],
    },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', 'benchmarks/**', 'scripts/**', 'test/**'],
    ignores: ['**/*.json'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**/*.js'],
    ignores: ['test/e2e/**'],
    extends: [jestPlugin.configs['flat/recommended']],
  },
]);
