const {existsSync} = require('node:fs');

if (existsSync(`${__dirname}/.env`)) {
  process.loadEnvFile(`${__dirname}/.env`);
}

// What is built into the phone app. Nothing else in `.env` reaches it.
const {WAYBILL_API_URL, YANDEX_MAPKIT_KEY} = process.env;
module.exports = {WAYBILL_API_URL, YANDEX_MAPKIT_KEY};
