const { extname } = require('node:path');
const { transform } = require('sucrase');

const transformsByExtension = {
  '.js': ['imports', 'jsx'],
  '.mjs': ['imports'],
  '.ts': ['imports', 'typescript'],
  '.tsx': ['imports', 'typescript', 'jsx'],
};

/** A Jest transformer for libraries. JSX goes through NativeWind's runtime, as it does under babel.config.js. */
module.exports = {
  process: (source, filePath) =>
    transform(source, {
      filePath,
      transforms: transformsByExtension[extname(filePath)],
      jsxRuntime: 'automatic',
      jsxImportSource: 'react-native-css-interop',
      production: true,
      disableESTransforms: true,
    }),
};
