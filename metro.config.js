const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The address is inlined into the bundle, so a change must invalidate Metro's cache.
  cacheVersion: `api:${process.env.YUBISAKI_API_URL}`,
});
