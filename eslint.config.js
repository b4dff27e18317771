const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Forbids `files` to import from the top-level `directories`, or from a package's barrel file. */
function restrictImports(files, directories) {
  const patterns = directories.map((directory) => ({
    regex: `^(@|\\.|(\\.\\./)*\\.\\.)/${directory}/`,
    message: 'Imports point one way: entry -> app -> components -> hooks -> lib -> constants.',
  }));
  const paths = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/inter'].map((name) => ({
    name,
    message: 'Import by subpath, because Metro bundles the whole package otherwise.',
  }));
  return { files, rules: { 'no-restricted-imports': ['error', { patterns, paths }] } };
}

module.exports = defineConfig([
  { ignores: ['.cache', '.expo', 'dist', 'lib/api/generated', 'server/.*', 'test-results'] },
  expoConfig,
  {
    // TypeScript reports the same errors without parsing every dependency again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['index.ts', 'app/**', 'modules/**'], ['dev', 'tv']),
  restrictImports(['tv/**'], ['dev', 'app']),
  restrictImports(['components/**'], ['dev', 'tv', 'app']),
  restrictImports(['hooks/**'], ['dev', 'tv', 'app', 'components']),
  restrictImports(['lib/**'], ['dev', 'tv', 'app', 'components', 'hooks']),
  restrictImports(['constants/**', 'locales/**'], ['dev', 'app', 'components', 'hooks', 'lib']),
]);
