const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

// Gesture Handler's worklets are valid only when compiled from its source entry point.
function selectSourceEntryPoint(packageJson) {
  return {
    ...packageJson,
    main: packageJson['react-native'] ?? packageJson.main,
  };
}

module.exports = function resolveModule(request, options) {
  return resolveWithReanimated(
    request,
    request.startsWith('react-native-gesture-handler')
      ? { ...options, packageFilter: selectSourceEntryPoint }
      : options,
  );
};
