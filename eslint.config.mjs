import reactNative from '@react-native/eslint-config/flat';
import { readFileSync } from 'node:fs';
import globals from 'globals';
import typescript from 'typescript-eslint';

// Jest runs without these too.
const lacking = JSON.parse(
  readFileSync(new URL('test/app/phone/notInHermes.json', import.meta.url)),
);
const message = 'Hermes does not have it, or has only a part of it.';
const notInHermes = name => ({ name, message });

export default [
  {
    ignores: [
      'android',
      'ios',
      'vendor',
      '.cache',
      '.dev-data',
      'test-results',
    ],
  },
  ...reactNative,
  {
    files: ['**/*.{js,mjs,ts,tsx}'],
    languageOptions: { parser: typescript.parser, globals: globals.node },
    rules: { 'max-lines': ['error', 300] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/i18n/**', '**/test/**', 'dev/sample/**'],
    rules: { 'max-lines': 'off' },
  },
  {
    files: ['App.tsx', 'src/**', 'domain/src/**'],
    ignores: ['**/test/**', '**/*.{json,css}'],
    rules: {
      // A browser renders a string outside a Text, and React Native reports an error.
      'react-native/no-raw-text': 'error',
      'no-restricted-globals': [
        'error',
        ...[
          ...lacking.globals,
          'document',
          'localStorage',
          'URL',
          'URLSearchParams',
          'Buffer',
        ].map(notInHermes),
      ],
      'no-restricted-properties': [
        'error',
        ...Object.entries(lacking.statics).flatMap(([object, names]) =>
          names.map(property => ({ object, property, message })),
        ),
        ...[
          ...Object.values(lacking.methods).flat(),
          'toLocaleDateString',
          'toLocaleString',
          'toLocaleTimeString',
        ].map(property => ({ property, message })),
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message:
            'Its root adds 1.9 MB. List the icon in components/icons.ts.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^#[0-9a-fA-F]{3,8}$/]',
          message: 'Colours come from the palette.',
        },
      ],
    },
  },
];
