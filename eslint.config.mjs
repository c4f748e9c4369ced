import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const UI_LAYERS = ['screens', 'components', 'navigation', 'hooks'];
const FRAMEWORK_IMPORTS = {
  regex: '^(react|@react|@reduxjs|formik)',
  message: 'This layer imports no UI framework.',
};

const LARGE_IMPORTS = {
  regex: '^(date-fns|lucide-react-native|zod)$',
  allowTypeImports: true,
  message:
    'Metro does not tree-shake. Import a subpath: zod/v3 is 450 KB smaller than zod.',
};

/** Forbids the files in `layers` to import from `forbiddenLayers`. */
function restrictImports(layers, forbiddenLayers, ...otherPatterns) {
  const directories = ['dev', 'test', ...forbiddenLayers].join('|');
  const layerPattern = {
    regex: `^(\\.\\./)+(${directories})(/|$)`,
    message:
      'Imports go one way: screens → store → services → db. Only entry points import platform.',
  };
  return {
    files: layers.map(layer => `src/${layer}/**`),
    ignores: [...TEST_FILES, '**/*.json'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [layerPattern, LARGE_IMPORTS, ...otherPatterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/build', 'android', 'ios', 'vendor']),
  javascript.configs.recommended,
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: globals.node,
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.eslint.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowNullish: false },
      ],
    },
  },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(
          property => ({
            object: 'Intl',
            property,
            message: 'Hermes lacks it.',
          }),
        ),
        { property: 'formatToParts', message: 'Hermes lacks it on iOS.' },
      ],
    },
  },
  restrictImports(['platform'], [...UI_LAYERS, 'store', 'services', 'db']),
  restrictImports(UI_LAYERS, ['platform', 'db']),
  restrictImports(['store'], [...UI_LAYERS, 'platform', 'db']),
  restrictImports(
    ['services'],
    [...UI_LAYERS, 'platform', 'store'],
    FRAMEWORK_IMPORTS,
  ),
  restrictImports(
    ['db'],
    [...UI_LAYERS, 'platform', 'store', 'services'],
    FRAMEWORK_IMPORTS,
  ),
  restrictImports(
    ['domain', 'utils'],
    [...UI_LAYERS, 'platform', 'store', 'services', 'db', 'i18n'],
    FRAMEWORK_IMPORTS,
  ),
  restrictImports(
    ['constants', 'i18n', 'types'],
    [...UI_LAYERS, 'platform', 'store', 'services', 'db'],
  ),
);
