const DEVELOPMENT_CODE = ['**/dev/**', '**/test/**', '**/bench/**'];
const ADAPTERS = ['**/adapters', '**/adapters/**'];
const SCREENS = ['**/screens/**', '**/navigation/**', '**/App'];
const PRESENTATION = [
  ...SCREENS,
  '**/components/**',
  '**/hooks/**',
  '**/theme',
];
const REACT = ['react', 'react-*', '@react-*'];
const ZUSTAND_REACT_BINDING = {
  name: 'zustand',
  message: 'This entry point imports React. Use zustand/vanilla.',
};
const RXJS_TIMERS = [
  'asyncScheduler',
  'auditTime',
  'bufferTime',
  'debounceTime',
  'delay',
  'interval',
  'sampleTime',
  'throttleTime',
  'timeout',
  'timeoutWith',
  'timer',
  'windowTime',
];

const UNAVAILABLE_GLOBALS = [
  '__DEV__',
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'structuredClone',
  'window',
].map(name => ({ name, message: 'src/ targets a release build on Hermes.' }));

const TIMER_MESSAGE =
  'JavaScript timers do not fire without a resumed Activity. Use clock.sleep.';
const TIMER_GLOBALS = [
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
].map(name => ({ name, message: TIMER_MESSAGE }));

function restrictImports(forbiddenPatterns, forbiddenPaths = []) {
  return {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          ...['rxjs', 'rxjs/operators'].map(name => ({
            name,
            importNames: RXJS_TIMERS,
            message: TIMER_MESSAGE,
          })),
          ...['date-fns', 'date-fns/locale'].map(name => ({
            name,
            message: 'Metro does not tree-shake. Import from a subpath.',
          })),
          ...forbiddenPaths,
        ],
        patterns: [
          {
            group: [...DEVELOPMENT_CODE, ...forbiddenPatterns],
            message: 'Imports point inward. See docs/architecture.md.',
          },
        ],
      },
    ],
  };
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  globals: { performance: 'readonly' },
  ignorePatterns: ['android/', 'coverage/', 'playwright-report/'],
  overrides: [
    {
      files: ['src/**'],
      rules: {
        ...restrictImports(ADAPTERS),
        'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS],
        'no-restricted-properties': [
          'error',
          ...[
            { property: 'toSorted' },
            { object: 'Object', property: 'groupBy' },
            { object: 'Intl', property: 'RelativeTimeFormat' },
          ].map(member => ({ ...member, message: 'Hermes does not have it.' })),
          { object: 'Platform', property: 'OS', message: 'Android only.' },
        ],
      },
    },
    {
      files: ['src/components/**', 'src/hooks/**'],
      rules: restrictImports([...ADAPTERS, ...SCREENS]),
    },
    {
      files: ['src/adapters/**'],
      rules: restrictImports([...PRESENTATION, '**/application/**']),
    },
    {
      files: ['src/application/**'],
      rules: restrictImports(
        [...ADAPTERS, ...PRESENTATION, ...REACT],
        [ZUSTAND_REACT_BINDING],
      ),
    },
    {
      files: ['src/domain/**'],
      rules: restrictImports([
        ...ADAPTERS,
        ...PRESENTATION,
        ...REACT,
        '**/application/**',
        'i18next',
        'zustand',
      ]),
    },
    {
      files: ['src/application/**', 'src/domain/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...UNAVAILABLE_GLOBALS,
          ...TIMER_GLOBALS,
        ],
      },
    },
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    { files: ['dev/**', 'e2e/**'], env: { browser: true } },
    {
      files: ['./*.js', './*.mjs', 'bench/**', 'e2e/**', 'scripts/**'],
      env: { node: true },
    },
    {
      files: ['__tests__/**', 'test/**', 'bench/**'],
      env: { jest: true, node: true },
      globals: { setTimeZone: 'readonly' },
    },
    { files: ['__tests__/**'], rules: { 'jest/expect-expect': 'error' } },
  ],
};
