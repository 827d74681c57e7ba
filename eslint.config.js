const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**'];
const FEATURE_NAMES = readdirSync(path.join(__dirname, 'src', 'features'));

/** Each directory of src/ may import only the directories listed for it. */
const ALLOWED_IMPORTS = {
  domain: [],
  storage: ['domain'],
  api: ['domain'],
  device: [],
  theme: ['domain'],
  i18n: ['domain'],
  services: ['domain', 'storage', 'api'],
  stores: ['domain', 'storage', 'services'],
};

const importZones = [
  { target: ['./src', './index.ts', './modules'], from: ['./dev', './e2e', './scripts'] },
  { target: ['./src/components', './src/hooks'], from: './src/features' },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
  })),
  ...FEATURE_NAMES.map((featureName) => ({
    target: `./src/features/${featureName}`,
    from: './src/features',
    except: [`./${featureName}`, ...FEATURE_NAMES.map((name) => `./${name}/index.ts`)],
    message: 'A feature uses another only through its index.ts.',
  })),
];

/** Metro bundles everything that a package's root exports. */
const PACKAGE_ROOT_RESTRICTIONS = ['lucide-react-native', '@lucide/lab', 'date-fns', 'zod'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import a subpath: the root adds the whole package to the bundle.',
  }),
);

module.exports = defineConfig([
  {
    ignores: [
      'android',
      'ios',
      'dist',
      'server',
      'dev/public',
      '**/.expo',
      'test-results',
      '**/*.generated.ts',
    ],
  },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
      'import/internal-regex': '^@(dev|modules)?/',
      // tsc checks these imports; parsing each package again would triple the lint time.
      'import/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', '{src,modules}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'location',
        'localStorage',
      ],
      'react/jsx-no-literals': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: PACKAGE_ROOT_RESTRICTIONS }],
    },
  },
  {
    files: ['src/{domain,storage,stores}/**/*.ts'],
    ignores: ['src/stores/storesContext.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(@?react|@?expo)' }] }],
    },
  },
]);
