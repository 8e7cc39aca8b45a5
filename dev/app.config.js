const { expo: releaseConfig } = require('../app.json');

module.exports = {
  ...releaseConfig,
  platforms: [...releaseConfig.platforms, 'web'],
  // Paths in the release config are relative to the repository root, and only a native build needs the others.
  icon: '../assets/icon.png',
  web: { favicon: '../assets/icon.png' },
  android: { package: releaseConfig.android.package },
  plugins: [['expo-router', { sitemap: false }]],
};
