import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const SOURCE = ['*.ts', '{src,dev,server,scripts,native}/**/*.{ts,tsx}'];

const PHONE_ONLY = [
  'expo-{application,document-picker,file-system,iap,image-picker,intent-launcher,keep-awake,mail-composer}',
  'expo-{media-library,quick-actions,share-extension,sharing,store-review}',
  'react-native-{android-widget,background-actions,blob-util,compressor,image-crop-picker,share,webview}',
]
  .map((names) => names.replace(/\{(.*)\}/, (_, list) => `(${list.replaceAll(',', '|')})`))
  .join('|');

const folders = (...names) => ({
  regex: `^(\\.\\./)+(${names.join('|')})(/|$)`,
  message: 'Imports point towards core.',
});
const outsideSource = {
  regex: '^(\\.\\./)+(dev|test|scripts)/',
  message: 'The app works with dev/ deleted.',
};
const phoneOnly = { regex: `^(${PHONE_ONLY})(/|$)`, message: 'Only src/phone imports phone-only modules.' };
const userInterface = {
  regex: '^(react|expo|@react-)',
  message: 'This layer has no React or native module.',
};

const layer = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [outsideSource, ...patterns] }] },
});

const notOnHermes = (property, object) => ({
  property,
  ...(object && { object }),
  message: 'Hermes lacks it.',
});

export default defineConfig(
  { ignores: ['build', 'ios', 'android', '**/dist', '**/.expo', 'test-results', 'playwright-report'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SOURCE,
    extends: [ts.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', 'src/engine/tsconfig.json', 'tsconfig.node.json'] },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Our objects are closures, whose functions never use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['src/{features,ui,shell,phone}/**', 'dev/**/*.tsx'],
    ignores: ['**/*.{md,json}'],
    extends: [reactHooks.configs.flat.recommended],
  },

  layer(
    ['src/core/**/*.ts', 'src/locales/**/*.ts'],
    folders('features', 'ui', 'shell', 'phone'),
    userInterface,
  ),
  layer(['src/engine/**/*.ts'], folders('features', 'ui', 'shell', 'phone', 'locales'), userInterface),
  layer(['src/ui/**/*.{ts,tsx}'], folders('engine', 'features', 'shell', 'phone'), phoneOnly),
  layer(['src/{features,shell}/**/*.{ts,tsx}'], folders('engine', 'phone'), phoneOnly),
  layer(['src/phone/**/*.{ts,tsx}'], folders('engine', 'features')),

  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/engine/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'WebAssembly',
        'crypto',
        'window',
        'document',
        'navigator',
        '__DEV__',
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts', 'throwIfAborted'].map((property) => notOnHermes(property)),
        notOnHermes('reason', 'signal'),
        { property: 'modifyEnd', message: 'Kysely compiles it with toSorted, which Hermes lacks.' },
        ...['Object', 'Map'].map((object) => notOnHermes('groupBy', object)),
        ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map((name) =>
          notOnHermes(name, 'Intl'),
        ),
        { object: 'I18nManager', property: 'isRTL', message: 'It is always false. Use useIsRightToLeft.' },
        { object: 'Date', property: 'parse', message: 'Hermes reads fewer date spellings than V8.' },
        {
          object: 'Alert',
          property: 'alert',
          message: 'It does nothing in a browser. Use the Dialog component.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: String.raw`Literal[regex.pattern=/\\P\{([A-Z]|LC)\}/]`,
          message: String.raw`On Hermes, \P of a group of categories matches every character. Use \p.`,
        },
        {
          selector:
            "JSXOpeningElement[name.name='Modal']:not(:has(JSXAttribute[name.name='supportedOrientations']))",
          message: 'Without supportedOrientations, iOS turns the screen upright.',
        },
      ],
    },
  },
  {
    files: ['src/engine/**/*.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'fetch', message: "Android's WebView refuses it for files. Use io/xhr or io/shipped." },
        { name: 'SharedArrayBuffer', message: "Android's WebView has none." },
      ],
    },
  },
);
