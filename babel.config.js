const settings = require('./appSettings');

module.exports = api => {
  if (
    api.env('production') &&
    !settings.WAYBILL_API_URL?.startsWith('https://')
  ) {
    throw new Error('A release needs an https:// WAYBILL_API_URL in .env.');
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        {include: Object.keys(settings)},
      ],
      ['module-resolver', {cwd: __dirname, alias: {'@': './src'}}],
      // zod uses `export * as`, which the preset leaves alone.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
