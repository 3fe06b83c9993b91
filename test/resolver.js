const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

// Their worklets are valid only when compiled from the source entry point.
const WORKLET_PACKAGES = [
  'react-native-gesture-handler',
  '@gorhom/bottom-sheet',
];

function selectSourceEntryPoint(packageJson) {
  return {
    ...packageJson,
    main: packageJson['react-native'] ?? packageJson.main,
  };
}

module.exports = function resolveModule(request, options) {
  return resolveWithReanimated(
    request,
    WORKLET_PACKAGES.some(name => request.startsWith(name))
      ? { ...options, packageFilter: selectSourceEntryPoint }
      : options,
  );
};
