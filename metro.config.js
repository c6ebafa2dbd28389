const {readdirSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Inline requires turn each use of an import into a function call, which the
// inner loops of the simulation cannot afford.
const innerLoopPaths = ['src/domain', 'src/simulation'].flatMap(directory =>
  readdirSync(path.join(__dirname, directory), {recursive: true}).map(
    filename => path.join(__dirname, directory, filename),
  ),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      transform: {
        experimentalImportSupport: false,
        inlineRequires: {
          blockList: Object.fromEntries(
            innerLoopPaths.map(filePath => [filePath, true]),
          ),
        },
      },
    }),
  },
});
