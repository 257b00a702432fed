module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Reanimated requires the worklets plugin to be the last one.
  plugins: ['react-native-worklets/plugin'],
};
