module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites Paper's imports so that a release holds only the components that the app uses.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
