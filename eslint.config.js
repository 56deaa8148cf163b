import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const forbid = (message, ...group) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] });

export default defineConfig(
  { ignores: ['dist', '.cache', '**/.expo', 'test-results'] },
  expo,
  typescript.configs.recommended,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { varsIgnorePattern: '^_', argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['mobile/*.config.js', 'mobile/tests/**'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['core/**'],
    ignores: ['**/*.test.ts'],
    rules: forbid(
      'Core knows no platform; pass in what it needs.',
      'node:*',
      'react*',
      'expo*',
      '**/server/**',
      '**/mobile/**',
    ),
  },
  {
    files: ['mobile/components/**', 'mobile/app/**'],
    rules: forbid(
      'A screen holds no SQL or HTTP; go through core queries and the store.',
      'kysely',
      'axios',
      'expo-sqlite',
      '**/data/*',
      '**/store/workspace',
    ),
  },
  {
    files: ['mobile/components/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name=/^(ScrollView|FlashList)$/]:not(:has(> JSXAttribute[name.name=keyboardShouldPersistTaps]))',
          message:
            'Without keyboardShouldPersistTaps a phone spends a tap on closing the keyboard, even in a sheet opened from here.',
        },
      ],
    },
  },
  {
    files: ['mobile/data/**'],
    rules: forbid(
      'The data layer also runs in Node, for the sync simulation.',
      'react*',
      'expo*',
      '../store/*',
      '../device/*',
      '../components/*',
    ),
  },
  { files: ['server/**'], rules: forbid('The server shares code with the app only through core.', '**/mobile/**') },
);
