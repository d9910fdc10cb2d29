const fs = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

/** For each layer, the paths under `src/` that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  platform: ['domain'],
  ui: ['domain'],
  repositories: ['domain', 'platform/Database.ts', 'platform/KeyValueStore.ts'],
  services: ['domain', 'platform', 'repositories'],
  features: ['domain', 'platform', 'services', 'ui', 'navigation/routes.ts'],
  navigation: ['domain', 'features', 'ui'],
};

const FEATURES = fs.readdirSync(`${__dirname}/src/features`);

const LAYER_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedPaths]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [layer, ...allowedPaths],
  })),
  ...FEATURES.map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature, ...FEATURES.map((otherFeature) => `${otherFeature}/index.ts`)],
    message: 'Import another feature through its index.ts.',
  })),
  { target: 'src', from: ['dev', 'tests', 'bench'] },
  {
    target: ['src/App.tsx', 'src/features', 'src/services'],
    from: 'src/platform/adapters',
    message: 'Adapters are passed to App by an entry point.',
  },
];

const PHONE_ONLY_SYNTAX = [
  { selector: 'Identifier[name="__DEV__"]', message: 'Development behaviour belongs in dev/.' },
  { selector: 'BinaryExpression > Literal[value="web"]', message: 'Browser behaviour belongs in dev/.' },
];

const COLOUR_LITERAL_SYNTAX = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\(|white$|black$)/i]',
  message: 'Define colours in src/ui/theme/ or in a *Palette.ts file under src/ui/.',
};

const APIS_MISSING_FROM_HERMES = [
  ['Intl', 'Segmenter'],
  ['Intl', 'PluralRules'],
  ['Intl', 'RelativeTimeFormat'],
  ['Intl', 'ListFormat'],
  ['crypto', 'randomUUID'],
].map(([object, property]) => ({ object, property, message: 'Hermes does not implement this API.' }));

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'android', 'ios', 'test-results', 'playwright-report']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      // tsc checks namespace members, and this rule misses some that a library re-exports.
      'import/namespace': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>: Metro bundles the whole root module.' },
        { name: 'react-native', importNames: ['Alert', 'Modal'], message: 'Use src/ui/overlays.' },
      ],
      'no-restricted-properties': ['error', ...APIS_MISSING_FROM_HERMES],
      'no-restricted-syntax': ['error', ...PHONE_ONLY_SYNTAX, COLOUR_LITERAL_SYNTAX],
    },
  },
  {
    files: ['src/ui/theme/**', 'src/ui/**/*Palette.ts'],
    rules: { 'no-restricted-syntax': ['error', ...PHONE_ONLY_SYNTAX] },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
