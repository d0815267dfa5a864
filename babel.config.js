module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Ships only the Paper components that we import.
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['dynamic-import-node'] },
  },
};
