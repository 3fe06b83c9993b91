const fs = require('node:fs');
const path = require('node:path');
const javascript = require('@eslint/js');
const { importX, createNodeResolver } = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** The features that a feature may import, through their index.ts. Has no cycle. */
const FEATURE_DEPENDENCIES = {
  appBuilder: ['siteBuilder'],
  connect: ['members'],
  courses: ['cbt'],
  forum: ['members'],
  inventory: ['todos'],
};
const SHARED_DIRECTORIES = [
  'api',
  'components',
  'hooks',
  'i18n',
  'services',
  'settings',
  'storage',
  'theme',
  'utils',
];

const featureZones = fs
  .readdirSync(path.join(__dirname, 'src/features'), { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(({ name }) => ({
    target: `src/features/${name}`,
    from: 'src/features',
    except: [
      name,
      'featureDefinition.ts',
      ...(FEATURE_DEPENDENCIES[name] ?? []).map(other => `${other}/index.ts`),
    ],
  }));
const sharedPaths = SHARED_DIRECTORIES.map(name => `src/${name}`);
const lowerLayerPaths = [...sharedPaths, 'src/features'];
const layerZones = [
  { target: ['src', 'App.tsx'], from: ['dev', 'test', 'scripts'] },
  { target: sharedPaths, from: 'src/features' },
  { target: lowerLayerPaths, from: 'src/screens' },
  { target: lowerLayerPaths, from: 'src/navigation', except: ['routes.ts'] },
];

module.exports = defineConfig(
  globalIgnores(['android', 'ios', 'server', 'build', '**/generated']),
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Metro defers loading a module only through require().
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones] },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
);
