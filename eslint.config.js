const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TYPESCRIPT_FILES = ['**/*.ts', '**/*.tsx'];
const APP_SOURCE_FILES = ['App.tsx', 'index.ts', 'src/**'];

/** Forbids relative imports that enter one of `directoryNames`, except those of server/src/shared. */
function forbidImportsFrom(directoryNames, paths = []) {
  const pattern = {
    regex: `^(\\.{1,2}/)+(?!server/src/shared/)(${directoryNames.join('|')})(/|$)`,
    message: `Production code here must not import from ${directoryNames.join('/, ')}/.`,
  };
  return ['error', { paths, patterns: [pattern] }];
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', 'e2e/.output/', '**/*.generated.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-empty': 'error',
      'prefer-const': 'error',
      'no-duplicate-imports': ['error', { allowSeparateTypeImports: true }],
      // These resolve and parse every imported module, which is slow; tsc reports the same errors.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: TYPESCRIPT_FILES,
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      // A TypeBox schema and its static type share one name. tsc reports real redeclarations.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: ['test/**', 'e2e/**', 'server/test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: APP_SOURCE_FILES,
    rules: {
      'no-restricted-imports': forbidImportsFrom(
        ['dev', 'server', 'test', 'e2e'],
        [
          {
            name: '@expo/vector-icons',
            message: 'Its index bundles every icon font. Import @expo/vector-icons/Ionicons.',
          },
        ],
      ),
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'location'],
    },
  },
  {
    files: ['server/src/**'],
    rules: { 'no-restricted-imports': forbidImportsFrom(['dev', 'src', 'test', 'e2e', 'bench']) },
  },
  {
    // Node code: Metro's rules for inlining environment variables do not apply.
    files: ['server/**', 'dev/scripts/**', 'e2e/**', '.ci/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // Playwright requires a destructuring pattern as a fixture's first parameter, even if empty.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
]);
