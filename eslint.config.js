import { builtinModules } from 'node:module';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];

const forbid = (message, ...patterns) => ({ regex: patterns.join('|'), message });
const restrictImports = (patterns, paths = []) => ({ 'no-restricted-imports': ['error', { patterns, paths }] });

// Imports run one way: app → modules → components, hooks, services → domain, and server → domain.
const appLayers = (...folders) =>
  forbid(
    'Imports run app → modules → components, hooks, services → domain.',
    `^(@/|(\\.\\./)+)(${folders.join('|')})(/|$)`,
  );
const workspaces = (...names) =>
  forbid('The app and the server share only the domain.', `^(@cards/|(\\.\\./)+)(${names.join('|')})(/|$)`);

const navigation = forbid('Import navigation through components/navigation.', '^@react-navigation/');
const heavyBarrels = forbid(
  'Import the one module that you need, to keep start-up small.',
  '^(date-fns|date-fns/locale|@expo/vector-icons)$',
);
const alert = {
  name: 'react-native',
  importNames: ['Alert'],
  message: 'Alert does nothing in a browser: use services/confirm.',
};
const appImports = (...patterns) => restrictImports([workspaces('server'), heavyBarrels, ...patterns], [alert]);

const COLOUR = String.raw`/^(#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\()|\s(rgb|hsl)a?\(/i`;
const SPOKEN_PROPS = [
  'aria-label',
  'accessibility(Label|Hint)',
  'placeholder',
  'alt',
  'label',
  '[a-z][A-Za-z]*Label',
  'title',
  'overline',
  'message',
  'hint',
  'emptyText',
];
const SPOKEN_PROP = `JSXAttribute[name.name=/^(${SPOKEN_PROPS.join('|')})$/]`;

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    'data/',
    'test-results/',
    'mobile/{android,ios}/',
    'mobile/expo-env.d.ts',
  ]),

  // Without type information, which keeps a run to seconds; `npm run typecheck` covers types.
  {
    files: ['**/*.{js,mjs,ts,tsx}'],
    ignores: ['mobile/**'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    rules: { 'no-undef': 'off' },
  },
  {
    files: ['mobile/**/*.{js,mjs,ts,tsx}'],
    extends: [expo],
    settings: { react: { version: '19.2' } },
    // These parse every imported package to find what the type check already reports.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },

  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: restrictImports([
      workspaces('server', 'mobile'),
      forbid(
        'The domain runs on phones and on the server: no Node, React or Expo.',
        '^node:',
        `^(${builtinModules.join('|')})$`,
        '^@?(react|expo)',
      ),
    ]),
  },
  { files: ['server/**'], rules: restrictImports([workspaces('mobile')]) },
  { files: ['mobile/app/**'], ignores: TESTS, rules: appImports(navigation) },
  { files: ['mobile/modules/**'], ignores: TESTS, rules: appImports(navigation, appLayers('app')) },
  {
    files: ['mobile/{components,hooks,services,constants,locales}/**'],
    ignores: TESTS,
    rules: appImports(navigation, appLayers('app', 'modules')),
  },
  { files: ['mobile/components/navigation.tsx'], rules: appImports(appLayers('app', 'modules')) },

  {
    files: ['mobile/{app,modules,components,hooks,services}/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only', words: { exclude: [/^[^\p{L}]*$/u] } }],
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOUR}], TemplateElement[value.raw=/(rgb|hsl)a?\\(/]`,
          message: 'Colours belong in constants/.',
        },
        {
          selector: [
            `${SPOKEN_PROP} > Literal[value=/[a-z]{2}/i]`,
            `${SPOKEN_PROP} > JSXExpressionContainer > Literal[value=/[a-z]{2}/i]`,
            `${SPOKEN_PROP} > JSXExpressionContainer > ConditionalExpression > Literal[value=/[a-z]{2}/i]`,
            `${SPOKEN_PROP} > JSXExpressionContainer > TemplateLiteral > TemplateElement[value.raw=/[a-z]{2}/i]`,
          ].join(', '),
          message: 'Users read or hear this: translate it.',
        },
      ],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
