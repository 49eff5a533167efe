import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Returns a config that rejects `patterns` as imports in the product code of `workspace`. */
function restrictImports(workspace, patterns, paths = []) {
  const workspacePatterns = patterns.map((pattern) => ({
    regex: pattern,
    message: 'Imports run one way: dev → mobile, server → core. See docs/architecture.md.',
  }));
  return {
    files: [`${workspace}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: workspacePatterns, paths }] },
  };
}

// Node and Chromium have these and Hermes does not, so no test would notice their use.
const MISSING_IN_HERMES = [
  "MemberExpression[object.name='crypto']",
  "MemberExpression[object.name='Intl'][property.name=/^(RelativeTimeFormat|ListFormat|Segmenter|DisplayNames)$/]",
  'Property[key.name=/^(notation|signDisplay)$/]',
  'MemberExpression[property.name=/^(toRelative|toRelativeCalendar)$/]',
].map((selector) => ({ selector, message: 'Hermes does not implement this API.' }));

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Use a color token from mobile/src/theme.',
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'e2e/test-results/']),
  {
    files: ['mobile/**', 'dev/app/**'],
    extends: [expoConfig],
    // tsc checks imports, and these rules parse every dependency to do the same.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts,cjs,mjs}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', { max: 300 }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
  },
  {
    files: ['**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports('core', [
    '^(@hongpan|(\\.\\./)+\\.\\.)/(dev|mobile|server)',
    '^(node:|react|expo)',
  ]),
  restrictImports('server', ['^(@hongpan|(\\.\\./)+\\.\\.)/(dev|mobile|bench)']),
  restrictImports(
    'mobile',
    ['^(@hongpan|(\\.\\./)*\\.\\.)/(dev|server)(/|$)', '^node:'],
    [
      {
        name: 'lucide-react-native',
        allowTypeImports: true,
        message:
          "Import one icon, as 'lucide-react-native/icons/<name>', to keep the bundle small.",
      },
    ],
  ),
  {
    files: ['core/**', 'mobile/src/**'],
    ignores: [...TEST_FILES, 'mobile/src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...MISSING_IN_HERMES, COLOR_LITERAL] },
  },
  {
    files: ['mobile/src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: { 'i18next/no-literal-string': 'error' },
  },
  {
    files: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(test|describe)$/][property.name=/^(only|skip|todo)$/]',
          message: 'Every committed test runs.',
        },
      ],
    },
  },
);
