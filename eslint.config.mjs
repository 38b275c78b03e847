import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const sourceFiles = [
  'index.ts',
  '{src,dev}/**/*.{ts,tsx}',
  'server/{src,dev}/**/*.ts',
  'connector/src/**/*.ts',
];
const testFiles = ['{test,e2e}/**', '{server,connector}/test/**', 'benchmarks/**'];

function forbidImports(importers, importedPaths, message) {
  return { target: importers, from: importedPaths, message };
}

function listAppDirectories(...names) {
  return names.map((name) => `./src/${name}`);
}

const importZones = [
  forbidImports(
    ['./index.ts', './src', './server/src', './connector/src'],
    ['./dev', './test', './e2e', './benchmarks', './server/dev', './server/test', './connector/test'],
    'Production code must not import development or test code.',
  ),
  forbidImports('./src', ['./server', './connector'], 'The app uses the server through its generated types.'),
  forbidImports('./server/src', ['./src', './connector'], 'The server is a separate package.'),
  forbidImports('./connector/src', ['./src', './server'], 'The connector is a separate package.'),
  forbidImports(
    listAppDirectories(
      'components',
      'hooks',
      'stores',
      'sync',
      'api',
      'services',
      'theme',
      'utils',
      'config',
    ),
    './src/screens',
    'Only the navigation imports screens.',
  ),
  forbidImports(
    listAppDirectories('stores', 'sync', 'api', 'services', 'utils', 'config'),
    listAppDirectories('components', 'hooks'),
    'Imports point from screens to hooks to stores and api.',
  ),
  forbidImports(
    './src/components/ui',
    listAppDirectories('stores', 'sync'),
    'A primitive takes its data as props.',
  ),
  forbidImports(
    './server/src/features/**/*{queries,Queries}.ts',
    './server/src/features/**/*{service,routes}.ts',
    'Imports point from routes to service to queries.',
  ),
  forbidImports(
    './server/src/features/**/*service.ts',
    './server/src/features/**/*routes.ts',
    'Imports point from routes to service to queries.',
  ),
];

/** The positions outside JSX from which a string reaches the screen. An error's `message` never does. */
const textPositionSelectors = [
  'CallExpression[callee.name="showToast"] > .arguments:first-child',
  'Property[key.name=/^(label|title|subtitle|description|message|hint|required)$/]:not(NewExpression *) > .value',
];

export default defineConfig(
  globalIgnores([
    '**/{dist,generated,coverage,.expo}/',
    '{android,ios,screenshots,test-results,playwright-report,.data}/',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|wav|ttf)$'] }],
    },
  },
  {
    files: sourceFiles,
    plugins: { import: importPlugin },
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-call': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: importZones }],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      // Reanimated's shared values are written by assignment, and react-hook-form is a required library.
      'react-hooks/immutability': 'off',
      'react-hooks/incompatible-library': 'off',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          allowTypeImports: true,
          message: 'Import by subpath: Metro would bundle every function of the package.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      // These lists exclude instead of include, because the rule ignores everything nested in a skipped node.
      // It also accepts a literal whose type is a union of literals, such as `tone="critical"`.
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'should-validate-template': true,
          'jsx-attributes': { exclude: ['testID', 'key', 'style', 'name', 'd', 'fill', 'width', 'height'] },
          callees: { exclude: ['t', 'navigate', 'setFocus', 'createKey'] },
          'object-properties': { exclude: ['name'] },
          words: { exclude: [/^(\P{L}|\\n)*$/u, '[Ss]hiftwire'] },
        },
      ],
    },
  },
  {
    files: ['src/{screens,components,hooks,navigation}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...textPositionSelectors.map((position) => ({
          selector: `${position}:matches(Literal[value=/[a-z]/i], TemplateLiteral[quasis.0.value.raw=/[a-z]/i])`,
          message: 'Text that users see must come from t().',
        })),
      ],
    },
  },
  {
    files: ['src/components/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/api/client', '**/api/socket', 'axios', 'socket.io-client'],
              allowTypeImports: true,
              message: 'A component takes props or uses a hook; it does not call the server.',
            },
          ],
        },
      ],
    },
  },
  { files: testFiles, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  { files: ['**/*.js', 'test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright reads a fixture's dependencies from its destructured first parameter, which may be empty.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
);
