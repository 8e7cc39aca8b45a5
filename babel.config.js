module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites Paper imports to per-component paths, so that release bundles omit the unused components.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
