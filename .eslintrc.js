const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/scripts/**'],
  message: 'The release bundle must not depend on dev/, test/ or scripts/.',
};

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Add the color to src/theme/colors.ts.',
};

const UNTRANSLATED_TEXT = {
  selector: 'JSXText[value=/[a-z]{2}/i]',
  message: 'Add the string to src/i18n/locales/.',
};

const WEB_BRANCH = {
  selector: 'Literal[value="web"]',
  message: 'src/ has no browser branch. Pass a stand-in from dev/ through Services.',
};

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** Restricts the imports of the source files that match `files`. */
function restrictImports(files, layers, extraPatterns = []) {
  const layerPatterns = layers.map(layer => ({
    group: [`**/${layer}/**`],
    message: 'Imports point from screens to features, then to the database and services.',
  }));
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Add the icon to src/components/atoms/icons.ts.',
            },
          ],
          patterns: [DEVELOPMENT_IMPORTS, ...layerPatterns, ...extraPatterns],
        },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android', '/dist', '/ios', '/src/data/generated', '/test-results', '/vendor'],
  rules: {
    // `const Name = memo(function Name() {})` gives the component its display name.
    '@typescript-eslint/no-shadow': 'off',
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['dev/**', 'e2e/**', 'scripts/**'], env: { browser: true, node: true } },
    { files: ['test/**'], env: { jest: true } },
    {
      files: [...TEST_FILES, 'e2e/**'],
      rules: { 'jest/no-disabled-tests': 'error', 'jest/no-focused-tests': 'error' },
    },
    {
      files: ['src/**'],
      excludedFiles: [...TEST_FILES, 'src/theme/colors.ts'],
      rules: { 'no-restricted-syntax': ['error', COLOR_LITERAL, UNTRANSLATED_TEXT, WEB_BRANCH] },
    },
    restrictImports(['index.js', 'src/**'], []),
    restrictImports(
      ['src/screens/**'],
      ['app'],
      [
        {
          group: ['**/*Repository', '**/database/**'],
          allowTypeImports: true,
          message: 'Screens run no SQL. Use a feature store or query.',
        },
      ],
    ),
    restrictImports(
      ['src/components/**'],
      ['app', 'screens'],
      [
        {
          group: ['**/features/**', '**/database/**'],
          allowTypeImports: true,
          message: 'Shared components have no store access. Pass the values as props.',
        },
      ],
    ),
    restrictImports(['src/features/**'], ['app', 'screens', 'components', 'native']),
    restrictImports(['src/database/**'], ['app', 'screens', 'components', 'features']),
  ],
};
