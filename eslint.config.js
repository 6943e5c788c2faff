import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', '*.config.ts'];
const PHONE_FILES = ['apps/app/src/**', 'packages/*/src/**'];
const BROWSER_FILES = [
  '**/*.{web,worker,dom}.{ts,tsx}',
  // On a phone, the PDF engine runs in a web view.
  'packages/paperwork/src/pdf/engine/wrap-text.ts',
];
const TEXT_PROPS = '/^(label|title|subtitle|description|placeholder|hint|message|aria-label)$/';

const HERMES_MESSAGE = 'Hermes does not provide this API.';
const CATALOG_MESSAGE = 'User-visible text must come from the catalogs.';

export default defineConfig(
  globalIgnores(['**/dist', '**/dist-native', '**/.expo', 'test-results', 'playwright-report']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-restricted-imports': [
        'error',
        { name: 'arktype', message: 'Import @craftsman/domain/arktype, which configures it.' },
        { name: 'rxdb', message: 'Import rxdb/plugins/core.' },
        {
          name: 'lucide-react-native',
          message: 'Import lucide-react-native/icons/<name>: Metro does not tree-shake.',
          allowTypeImports: true,
        },
      ],
    },
  },
  { files: ['packages/domain/src/arktype.ts'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    name: 'source',
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    name: 'hermes',
    files: PHONE_FILES,
    ignores: [...TEST_FILES, ...BROWSER_FILES],
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'crypto',
          'WebAssembly',
          'Worker',
          'Buffer',
          'document',
          'window',
          'navigator',
          'localStorage',
        ].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'Locale', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        ...['toSorted', 'groupBy', 'formatToParts', 'throwIfAborted'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    name: 'pure domain',
    files: ['packages/domain/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[property.name=/^(now|random)$/], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'The domain receives the time and ids as parameters.',
        },
      ],
    },
  },
  {
    name: 'screens',
    files: ['apps/app/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXOpeningElement[name.name='Modal']:not(FunctionDeclaration[id.name=/Overlay$/] *)",
          message: 'Use Sheet or Overlay: iOS drops a Modal that mounts while another unmounts.',
        },
        { selector: 'JSXText[value=/[A-Za-z]/]', message: CATALOG_MESSAGE },
        {
          selector: 'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
          message: CATALOG_MESSAGE,
        },
        {
          selector: `JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=/[A-Za-z]/]`,
          message: CATALOG_MESSAGE,
        },
      ],
    },
  },
);
