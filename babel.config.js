module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod needs the namespace transform. The worklets plugin has to come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
