module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod needs the namespace transform. The worklets plugin has to come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  // Metro handles `import()` itself, and Jest cannot.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
