const {existsSync} = require('node:fs');

if (existsSync(`${__dirname}/.env`)) {
  process.loadEnvFile(`${__dirname}/.env`);
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Only these two reach the bundle, whatever else `.env` holds.
    [
      'transform-inline-environment-variables',
      {include: ['WAYBILL_API_URL', 'YANDEX_MAPKIT_KEY']},
    ],
    ['module-resolver', {alias: {'@': `${__dirname}/src`}}],
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
