const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

// Selects the same builds as Metro.
function selectPackageEntry(manifest) {
  if (manifest.name === 'joi') {
    return {...manifest, main: manifest.browser};
  }
  const isGestureHandler =
    manifest.name === 'react-native-gesture-handler' ||
    /ReanimatedSwipeable|jestUtils/.test(manifest.main);
  return isGestureHandler
    ? {...manifest, main: manifest['react-native']}
    : manifest;
}

module.exports = (request, options) =>
  resolveWithReanimated(request, {
    ...options,
    packageFilter: selectPackageEntry,
  });
