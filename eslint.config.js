const { readdirSync } = require('node:fs');
const path = require('node:path');

const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Imports point down this list.
const LAYERS = [
  'app',
  'features',
  'components',
  'design-system',
  'content',
  'store',
  'infrastructure',
  'domain',
];
const FEATURES = readdirSync(path.join(__dirname, 'src/features'));
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NO_NETWORK = 'The app makes no network requests.';

const forbid = (regex, message) => ({ regex, message });

const everywhere = [
  forbid('^\\.\\./', 'Import from another folder with @/, so that the layer rules apply.'),
  forbid('^date-fns$', 'Import each function by its own path: the root adds 165 KB.'),
  forbid('^expo/fetch$', NO_NETWORK),
];
const noDeviceStorage = forbid('^@react-native-async-storage/', 'Only infrastructure/ uses AsyncStorage.');
const noStorage = [
  noDeviceStorage,
  forbid('^@/infrastructure/(?!(ids|haptics)$)', 'Only store/ touches storage.'),
];

function layerRules(folder, patterns) {
  const layer = folder.split('/')[0];
  const upward = LAYERS.slice(0, LAYERS.indexOf(layer)).map((above) =>
    forbid(`^@/${above}(/|$)`, `${layer}/ sits below ${above}/.`),
  );
  return {
    files: [`src/${folder}/**`],
    ignores: ['**/*.test.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [...everywhere, ...upward, ...patterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['.expo', 'android', 'ios', 'dist', 'dist-phone', 'test-results', 'expo-env.d.ts']),
  expo,
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Expo's config leaves out .mts, the scripts' extension.
  ...expo
    .filter(({ files }) => files?.includes('**/*.ts'))
    .map((config) => ({ ...config, files: ['**/*.mts'] })),
  // Playwright reads a fixture's needs from its first parameter, which must be a pattern even when empty.
  {
    files: ['tests/browser/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },

  layerRules('app', noStorage),
  ...FEATURES.map((feature) =>
    layerRules(`features/${feature}`, [
      ...noStorage,
      forbid(`^@/features/(?!${feature}/)`, 'Move what two features share to components/.'),
    ]),
  ),
  layerRules('components', noStorage),
  layerRules('design-system', [
    noDeviceStorage,
    forbid('^@/(?!design-system/|infrastructure/haptics$)', 'design-system/ uses only haptics.'),
  ]),
  layerRules('content', noStorage),
  layerRules('store', [noDeviceStorage]),
  layerRules('infrastructure', []),
  layerRules('domain', [forbid('^(?!\\.|@/domain/|date-fns|yup$)', 'domain/ uses only date-fns and yup.')]),

  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS.map((name) => ({ name, message: NO_NETWORK }))],
      'no-restricted-properties': [
        'error',
        { property: 'sendBeacon', message: NO_NETWORK },
        ...['window', 'global', 'globalThis', 'self'].flatMap((object) =>
          NETWORK_GLOBALS.map((property) => ({ object, property, message: NO_NETWORK })),
        ),
      ],
    },
  },
]);
