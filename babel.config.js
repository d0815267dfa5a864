module.exports = {
  presets: ['babel-preset-expo'],
  // Ships only the Paper components that we import.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
