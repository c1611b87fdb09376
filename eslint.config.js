const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { readdirSync } = require('node:fs');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**', 'playwright.config.ts'];

/** One zone per feature: other features may import only its `index.ts`. */
function createFeatureZones(featuresDirectory) {
  const featureNames = readdirSync(`${__dirname}/${featuresDirectory}`, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
  return featureNames.map(name => ({
    target: `${featuresDirectory}/${name}`,
    from: featuresDirectory,
    except: [`./${name}`, ...featureNames.map(otherName => `./${otherName}/index.ts`)],
    message: 'Import another feature through its index.ts.',
  }));
}

const IMPORT_ZONES = [
  { target: 'contract', from: ['src', 'server', 'dev', 'test'] },
  { target: ['src', 'index.ts'], from: ['server', 'dev', 'test'] },
  { target: 'server', from: ['src', 'dev', 'test'] },
  {
    target: ['src/api', 'src/components', 'src/platform', 'src/store', 'src/theme'],
    from: 'src/features',
  },
  ...createFeatureZones('src/features'),
  ...createFeatureZones('server/src/features'),
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '**/android', '**/ios', '.data', 'test-results'] },
  expoConfig,
  {
    // These rules parse every imported package; tsc reports the same errors.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-empty-object-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    settings: { 'import/ignore': ['node_modules', '\\.(json|svg|webp|png)$'] },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-console': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'The barrel adds 2.7 MB to the bundle. Import lucide-react-native/icons/<name>.',
        },
      ],
    },
  },
  {
    // A Playwright fixture destructures its first parameter, and its callback `use` is not React's hook.
    files: ['test/**', 'server/**', 'bench/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
