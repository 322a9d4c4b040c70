module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The preset does not transform zod's `export * as`. Worklets requires its plugin to be the last one.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
