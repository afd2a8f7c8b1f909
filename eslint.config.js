const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// A layer of src/ may import only the layers after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'stores', 'sync', 'api'];
const COLOR_PATTERN = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i';

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  // Route parameter types are available to every layer.
  except: ['./types.ts'],
  message: `Imports go one way: ${LAYERS.join(' → ')}.`,
}));

const sharedCodeZone = {
  target: ['./src/utils', './src/constants', './src/services'],
  from: LAYERS.filter((layer) => layer !== 'api').map((layer) => `./src/${layer}`),
  except: ['./types.ts'],
  message: 'Every layer imports utils, constants and services, so they import no layer but api.',
};

const productionZone = {
  target: ['./index.ts', './src'],
  from: ['./dev', './__tests__', './e2e'],
  message: 'Production code does not import development or test code.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'server',
    'playwright-report',
    'test-results',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, sharedCodeZone, productionZone] },
      ],
      // These rules parse every imported package, which is slow; tsc reports the same errors.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/constants/theme.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message: "Import from 'date-fns/<function>': Metro bundles all 300 modules of the index.",
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Declare colors in src/constants/theme.ts.',
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // These scripts run in Node, where Expo does not inline environment variables.
    files: ['dev/scripts/**'],
    rules: { 'expo/no-dynamic-env-var': 'off' },
  },
  {
    // Playwright names a fixture's callback `use` and requires a destructured first parameter.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
