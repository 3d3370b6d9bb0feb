const nativeLibraries = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    'react-native-blob-util',
    'react-native-config',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-permissions',
    'react-native-print',
    'react-native-share',
    '**/device/adapters/*',
  ],
  message: 'Use useDeviceServices(); only index.js imports the native adapters.',
};
const devModules = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Production source must not import dev or test modules.',
};
const largeEntryPoints = [
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<name>; the index adds 1.9 MB to the bundle.',
    allowTypeImports: true,
  },
  { name: 'moment', message: 'Import utils/moment.', allowTypeImports: true },
  { name: 'moment-timezone', message: 'Import utils/moment.', allowTypeImports: true },
];

function restrictLayers(...layers) {
  return {
    group: layers.map(layer => `**/${layer}/**`),
    message: 'Imports run one way: screens, hooks, services and store, utils.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: largeEntryPoints, patterns: [devModules, ...patterns] },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['server/', 'build/', 'dist/', '*.generated.ts'],
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      rules: {
        'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      },
    },
    { files: ['*.mts', '*.mjs'], parser: '@typescript-eslint/parser', env: { node: true } },
    restrictImports(['App.tsx', 'src/**/*.{ts,tsx}'], [nativeLibraries]),
    restrictImports(
      ['src/components/**/*.{ts,tsx}'],
      [nativeLibraries, restrictLayers('screens', 'hooks/queries')],
    ),
    restrictImports(['src/hooks/**/*.{ts,tsx}'], [nativeLibraries, restrictLayers('screens')]),
    restrictImports(
      ['src/{services,store}/**/*.{ts,tsx}'],
      [nativeLibraries, restrictLayers('screens', 'hooks')],
    ),
    restrictImports(['src/services/device/adapters/*.{ts,tsx}'], [restrictLayers('screens')]),
    restrictImports(
      ['src/utils/**/*.ts'],
      [nativeLibraries, restrictLayers('screens', 'hooks', 'components', 'store')],
    ),
  ],
};
