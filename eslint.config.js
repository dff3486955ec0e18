const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'bench', 'scripts'];
const UI_DIRECTORIES = ['app', 'components', 'hooks', 'contexts'];

/** Shipped directories, each with the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  app: ['widgets', 'services/device'],
  components: ['app', 'widgets', 'services/device'],
  hooks: ['app', 'components', 'widgets', 'services/device'],
  contexts: ['app', 'components', 'hooks', 'widgets', 'services/device'],
  theme: ['app', 'components', 'hooks', 'services', 'widgets'],
  locales: [...UI_DIRECTORIES, 'services', 'widgets'],
  widgets: UI_DIRECTORIES,
  services: [...UI_DIRECTORIES, 'widgets', 'services/device'],
  'services/device': [...UI_DIRECTORIES, 'widgets'],
  lib: [...UI_DIRECTORIES, 'widgets', 'services', 'theme'],
};

function restrictImports(files, directories) {
  const patterns = [
    {
      group: [...directories, ...DEVELOPMENT_DIRECTORIES].map((directory) => `@/${directory}/*`),
      message: 'Imports point one way: app → components → hooks → services → lib.',
    },
    { group: ['../*'], message: 'Import from another directory through the @/ alias.' },
  ];
  const paths = [
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'Import each icon by its own path: the root module bundles every icon.',
    },
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns, paths }] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'playwright-report', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // tsc checks these, and they parse every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // React Navigation types its routes through an interface that only extends another.
    files: ['app/navigation/routes.ts'],
    rules: {
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  restrictImports(['index.ts'], []),
  ...Object.entries(FORBIDDEN_IMPORTS).map(([directory, forbiddenDirectories]) =>
    restrictImports([`${directory}/**/*.{ts,tsx}`], forbiddenDirectories)
  ),
  {
    files: ['{app,components,widgets}/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'aria-label',
              'accessibilityLabel',
              'accessibilityHint',
              'placeholder',
              'title',
              'subtitle',
              'label',
              'message',
              'text',
              '.*Label',
            ],
          },
          callees: { exclude: ['t', 'format.*', 'navigation\\.navigate'] },
          words: { exclude: ['[^A-Za-z]+'] },
        },
      ],
    },
  },
]);
