import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/**', '*.config.ts'];
const ON_THE_PHONE = ['core/src/**', 'engine/src/**', 'app/src/**', 'app/index.ts'];

// Node and the browser have all of these, so no test would notice.
const message = 'Hermes, the phone’s JavaScript engine, lacks this.';
const hermes = {
  globals: ['Temporal', 'crypto', 'Buffer'].map((name) => ({ name, message })),
  properties: [
    ...['toSorted', 'formatRange', 'formatToParts', 'throwIfAborted', 'toBase64'].map(
      (property) => ({ property, message }),
    ),
    ...[
      'Object.groupBy',
      'Map.groupBy',
      'Array.fromAsync',
      'Uint8Array.fromBase64',
      'Intl.PluralRules',
      'Intl.RelativeTimeFormat',
      'Intl.ListFormat',
      'Intl.Segmenter',
    ].map((name) => ({ object: name.split('.')[0], property: name.split('.')[1], message })),
  ],
  syntax: [{ selector: 'Property[key.name=/^(signDisplay|notation)$/]', message }],
};

const screenRules = [
  { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Text belongs in src/i18n.' },
  {
    selector: 'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal',
    message: 'React Native renders a string only inside <Text>.',
  },
  { selector: 'Literal[value=/^#[0-9a-f]{3,8}$/i]', message: 'Colours belong in src/ui/theme.' },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'test-results/', 'app/android/', 'app/ios/']),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: ['{app,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ON_THE_PHONE,
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', ...hermes.globals],
      'no-restricted-properties': ['error', ...hermes.properties],
      'no-restricted-syntax': ['error', ...hermes.syntax],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import icons one by one: Metro would bundle them all.',
        },
        {
          name: '@hookform/resolvers/zod',
          message: 'Use createZodResolver: this entry bundles React Hook Form twice.',
        },
        { name: 'react-native', importNames: ['Alert'], message: 'Use a sheet from ui/overlay.' },
      ],
    },
  },
  {
    files: ['app/src/features/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...hermes.syntax, ...screenRules] },
  },
  { files: [...TESTS, '**/*.{js,mjs,cjs,mts}'], extends: [typescript.configs.disableTypeChecked] },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
