import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const TESTS = ['*/test/**', 'e2e/**', '**/vitest.*'];
const APP = ['mobile/src/**', 'mobile/native/**', 'mobile/App.tsx', 'mobile/index.ts'];

// A workspace can be imported by its path or by its package name.
const workspaces = (...names) =>
  names.flatMap((name) => [`./${name}`, `./node_modules/@hereabouts/${name}`]);

const oneWay = [
  { target: './common', from: workspaces('mobile', 'server', 'dev', 'e2e', 'bench') },
  { target: './server', from: workspaces('mobile', 'dev', 'e2e', 'bench') },
  { target: './mobile', from: workspaces('server', 'dev', 'e2e', 'bench') },
  { target: './server/src', from: './server/test' },
  { target: './server/src/core', from: './server/src/features' },
  { target: './mobile/src', from: ['./mobile/test', './mobile/native'] },
  {
    target: ['components', 'core', 'i18n', 'services'].map((layer) => `./mobile/src/${layer}`),
    from: ['./mobile/src/features', './mobile/src/navigation'],
  },
];

const features = readdirSync(new URL('mobile/src/features', import.meta.url));
const publicFaces = features.map((feature) => ({
  target: [
    './mobile/App.tsx',
    './mobile/src/navigation',
    ...features
      .filter((other) => other !== feature)
      .map((other) => `./mobile/src/features/${other}`),
  ],
  from: `./mobile/src/features/${feature}`,
  except: ['./index.ts'],
  message: 'Import a feature through its index.ts.',
}));

const bannedInApp = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>: the barrel adds 2.3 MB.',
  },
  {
    name: 'date-fns',
    allowTypeImports: true,
    message: 'Import date-fns/<function>: Metro bundles the whole barrel.',
  },
  { name: 'react-native', importNames: ['Alert'], message: 'Use our own dialogs.' },
];
const location = {
  name: 'expo-location',
  message: 'Only services/location.ts may see a position.',
};

const notInHermes = [
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name=/^(Segmenter|RelativeTimeFormat|ListFormat|DisplayNames)$/]',
    message: 'Hermes lacks this part of Intl.',
  },
  {
    selector: 'Property[key.name="notation"][value.value="compact"]',
    message: 'Hermes on iOS lacks compact numbers.',
  },
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag.' },
  {
    selector: 'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
    message: 'Hermes lacks this method.',
  },
];
const colourLiteral = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Colours are tokens in core/theme.',
};

const LOOKS_ONLY_ONCE = ['check', 'uncheck', 'setChecked', 'isChecked', 'isVisible', 'isHidden'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'dev/.data', 'mobile/android', 'mobile/ios']),
  expo,
  {
    settings: {
      'import/ignore': ['node_modules', '\\.(json|css)$'],
      'import/cache': { lifetime: 600 },
    },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...oneWay, ...publicFaces] },
      ],
      // These parse every dependency to repeat what tsc already checks.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: [...APP, 'common/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: 'Use expo-crypto.' },
        { name: '__DEV__', message: 'An entry point hands in what differs.' },
      ],
      'no-restricted-syntax': ['error', ...notInHermes],
    },
  },
  {
    files: APP,
    rules: { 'no-restricted-imports': ['error', { paths: [...bannedInApp, location] }] },
  },
  {
    files: ['mobile/src/services/location.ts'],
    rules: { 'no-restricted-imports': ['error', { paths: bannedInApp }] },
  },
  {
    files: APP,
    ignores: ['mobile/src/core/theme/**'],
    plugins: { i18next },
    rules: {
      'no-restricted-syntax': ['error', ...notInHermes, colourLiteral],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*[hH]int', 'title', 'body', 'placeholder', 'alt'],
          },
        },
      ],
    },
  },
  {
    files: ['e2e/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...LOOKS_ONLY_ONCE.map((property) => ({
          property,
          message: 'This does not wait for the app to draw. Use click and expect.',
        })),
      ],
    },
  },
  {
    // Fixtures call a `use` that is not React's.
    files: ['e2e/**', 'server/test/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
);
