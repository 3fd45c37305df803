/** Returns the import rule of a layer that must not import `forbiddenGroups`. */
function restrictImports(...forbiddenGroups) {
  return {
    'no-restricted-imports': [
      'error',
      {
        // The package roots add megabytes of bytecode; import a subpath.
        paths: [
          { name: 'lucide-react-native' },
          { name: 'react-native-gifted-charts' },
        ],
        patterns: ['**/dev/**', '**/services/native/**', ...forbiddenGroups],
      },
    ],
  };
}

const UI_IMPORTS = ['**/screens/**', '**/components/**', '**/navigation/**'];
const REACT_IMPORTS = ['react', 'react-native', 'react-i18next'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['*.generated.*', '/android/', '/ios/', '/server/'],
  rules: {
    'react/react-in-jsx-scope': 'off',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.*', '**/testSupport/**'],
      rules: {
        ...restrictImports(),
        'no-console': 'error',
        'no-restricted-globals': ['error', 'Intl', 'TextDecoder'],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    ...Object.entries({
      components: ['**/screens/**', '**/sync/**'],
      queries: UI_IMPORTS,
      hooks: [...UI_IMPORTS, '**/queries/**', '**/sync/**'],
      i18n: [...UI_IMPORTS, '**/queries/**', '**/sync/**'],
      lock: [...UI_IMPORTS, ...REACT_IMPORTS, '**/queries/**'],
      sync: [...UI_IMPORTS, ...REACT_IMPORTS, '**/queries/**'],
      api: [...UI_IMPORTS, ...REACT_IMPORTS, '**/queries/**', '**/sync/**'],
      domain: [
        ...UI_IMPORTS,
        ...REACT_IMPORTS,
        '**/queries/**',
        '**/sync/**',
        '**/services/**',
      ],
    }).map(([layer, forbiddenGroups]) => ({
      files: [`src/${layer}/**/*.{ts,tsx}`],
      excludedFiles: ['*.test.*', '**/testSupport/**'],
      rules: restrictImports(...forbiddenGroups),
    })),
    {
      files: ['dev/**', 'e2e/**', 'scripts/**', 'benchmarks/**'],
      env: { node: true, browser: true, es2022: true },
    },
  ],
};
