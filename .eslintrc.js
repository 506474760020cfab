const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-clipboard/clipboard',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-image-picker',
  'react-native-mmkv',
  'react-native-nitro-*',
  'react-native-share',
  'react-native-tts',
  'react-native-vision-camera*',
];
const UI_LIBRARIES = ['react', 'react-native', 'jotai', 'styled-components'];
const UI_LAYERS = [
  'screens',
  'components',
  'modals',
  'hooks',
  'navigation',
  'theme',
];

function toLayerPatterns(layerNames) {
  return layerNames.flatMap(name => [`@/${name}`, `**/../${name}`]);
}

/** Forbids `patterns` in `files`, in addition to the imports that all of src/ avoids. */
function restrictImports(files, patterns) {
  const group = [
    ...patterns,
    ...DEVICE_LIBRARIES,
    ...toLayerPatterns(['native', 'dev', 'test']),
  ];
  return {
    files,
    excludedFiles: ['*.test.ts', '*.test.tsx'],
    rules: {'no-restricted-imports': ['error', {patterns: group}]},
  };
}

module.exports = {
  root: true,
  extends: ['@react-native'],
  plugins: ['import'],
  ignorePatterns: ['build/', 'android/', 'ios/'],
  settings: {'import/internal-regex': '^@/'},
  rules: {
    curly: 'error',
    'import/order': [
      'error',
      {
        groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
        'newlines-between': 'always',
        alphabetize: {order: 'asc', caseInsensitive: true},
      },
    ],
  },
  overrides: [
    // Imports point one way: screens → atoms → domain and storage → models.
    restrictImports(['src/**'], []),
    restrictImports(
      ['src/{components,modals,hooks,theme}/**'],
      toLayerPatterns(['screens']),
    ),
    restrictImports(['src/atoms/**'], toLayerPatterns(UI_LAYERS)),
    restrictImports(
      ['src/storage/**'],
      [...UI_LIBRARIES, ...toLayerPatterns([...UI_LAYERS, 'atoms'])],
    ),
    restrictImports(
      ['src/domain/**'],
      [
        ...UI_LIBRARIES,
        ...toLayerPatterns([...UI_LAYERS, 'atoms', 'storage', 'services']),
      ],
    ),
    restrictImports(['src/models/**'], [...UI_LIBRARIES, '@/*', '../*']),
    {
      files: ['src/native/**'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: toLayerPatterns([...UI_LAYERS, 'atoms', 'dev', 'test'])},
        ],
      },
    },
    {files: ['dev/**'], env: {browser: true}},
    {files: ['test/**'], env: {jest: true}},
    {files: ['bench/**', 'e2e/**', '.ci/**', '*.config.js'], env: {node: true}},
  ],
};
