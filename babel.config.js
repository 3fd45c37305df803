module.exports = api => {
  const apiUrl = api.cache.using(() => process.env.YUBISAKI_API_URL);
  if (api.env('production') && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `a release build needs an https:// URL in YUBISAKI_API_URL, actual: ${apiUrl}`,
    );
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        { include: ['YUBISAKI_API_URL'] },
      ],
      'react-native-worklets/plugin',
    ],
  };
};
