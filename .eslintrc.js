// A layer may import from its own row and from the rows below it.
const layerRows = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['services', 'theme', 'content'],
  ['domain'],
];

const toolingPattern = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**', '**/scripts/**'],
  message: 'src/ must not import development tooling.',
};

const platformPattern = {
  group: ['react', 'react-*', '@react-*', '@reduxjs/*'],
  message: 'src/domain/ must not import React, Redux or platform modules.',
};

function createLayerOverride(layer, rowIndex) {
  const higherLayers = layerRows.slice(0, rowIndex).flat();
  const higherLayerPattern = {
    group: [
      '**/App',
      ...higherLayers.flatMap(name => [`../**/${name}/**`, `../**/${name}`]),
    ],
    message: `src/${layer}/ must not import from a higher layer.`,
  };
  const patterns = [toolingPattern, higherLayerPattern];
  if (layer === 'domain') {
    patterns.push(platformPattern);
  }
  return {
    files: [`src/${layer}/**`],
    excludedFiles: ['*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'test-results/', '!.eslintrc.js'],
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'no-restricted-imports': ['error', { patterns: [toolingPattern] }],
      },
    },
    ...layerRows.flatMap((layers, rowIndex) =>
      layers.map(layer => createLayerOverride(layer, rowIndex)),
    ),
    {
      files: ['src/domain/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-properties': [
          'error',
          { object: 'Math', property: 'random' },
          { object: 'Date', property: 'now' },
          { object: 'performance', property: 'now' },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "NewExpression[callee.name='Date'][arguments.length=0]",
            message: 'src/domain/ receives the current date as a parameter.',
          },
        ],
      },
    },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**'],
      env: { browser: true, node: true },
    },
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
    },
  ],
};
