// ML Kit reports usage to Google with no opt-out on iOS, so iOS uses the system's Vision framework.
const androidOnly = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    '@react-native-ml-kit/barcode-scanning': androidOnly,
    '@react-native-ml-kit/text-recognition': androidOnly,
  },
};
