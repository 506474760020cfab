module.exports = {
  dependencies: {
    // ML Kit uploads usage metrics, and iOS has no permission that blocks them.
    'react-native-vision-camera-ocr-plus': {platforms: {ios: null}},
  },
};
