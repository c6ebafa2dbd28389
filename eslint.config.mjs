import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import {defineConfig} from 'eslint/config';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SCENE_NAMES = readdirSync('src/scenes', {withFileTypes: true})
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);

const OFFLINE_MESSAGE = 'The app has no network access; see docs/privacy.md.';

const APP_IMPORT_PATTERNS = [
  {
    regex: 'react-native-fs$',
    importNames: ['downloadFile', 'uploadFiles'],
    message: OFFLINE_MESSAGE,
  },
  {
    regex: '(^|/)(dev|test|e2e|bench)/',
    message: 'The app must not import development code.',
  },
  {
    regex: '(^|/)services/device',
    message: 'Only index.js imports services/device.',
  },
  {
    regex: `^(\\.\\./)+(${readdirSync('src').join('|')})(/|$)`,
    message: 'Imports between layers are rooted at src.',
  },
];

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const UI_LIBRARIES = 'react|react-native.*|@react-native.*|@react-navigation';

/** Restricts `src/<directory>` to relative imports and those that match `allowedPattern`. */
function defineLayer(directory, allowedPattern, extraPatterns = []) {
  const layerPattern = {
    regex: `^(?!\\.|(${allowedPattern})(/|$))`,
    message: `src/${directory} may not import this; see docs/architecture.md.`,
  };
  return {
    files: [`src/${directory}/**`],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {patterns: [...APP_IMPORT_PATTERNS, layerPattern, ...extraPatterns]},
      ],
    },
  };
}

const SIMULATION_TYPES_ONLY = {
  regex: '^simulation',
  allowTypeImports: true,
  message: 'This layer may import only types from simulation.',
};

function defineSceneLayer(sceneName) {
  const otherScenes = SCENE_NAMES.filter(name => name !== sceneName).join('|');
  return defineLayer(`scenes/${sceneName}`, '.+', [
    {
      regex: `^(scenes/|(\\.\\./)+)(${otherScenes})(/|$)`,
      message: 'A scene may not import another scene.',
    },
  ]);
}

export default defineConfig(
  {ignores: ['android', 'ios', 'build', 'vendor']},
  js.configs.recommended,
  {rules: {curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error'}},
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: globals.node,
      // Unlike the default parser, this one counts JSX as a use of a name.
      parser: typescript.parser,
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_'}],
    },
  },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    extends: [
      typescript.configs.recommendedTypeCheckedOnly,
      reactHooks.configs['recommended-latest'],
    ],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {patterns: APP_IMPORT_PATTERNS},
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_APIS.map(name => ({name, message: OFFLINE_MESSAGE})),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_APIS.map(property => ({property, message: OFFLINE_MESSAGE})),
      ],
    },
  },
  defineLayer('domain', 'joi'),
  defineLayer('simulation', 'domain'),
  defineLayer('formatters', 'domain|simulation|i18n|dayjs', [
    SIMULATION_TYPES_ONLY,
  ]),
  defineLayer(
    'data',
    'domain|simulation|services/types|@reduxjs/toolkit|react-redux|redux-persist|uuid|joi|dayjs',
  ),
  defineLayer(
    'components',
    `domain|simulation|formatters|theme|i18n|services/context|${UI_LIBRARIES}`,
    [SIMULATION_TYPES_ONLY],
  ),
  SCENE_NAMES.map(defineSceneLayer),
  {
    files: ['test/**/*.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: {'jest/expect-expect': 'error'},
  },
);
