import sharp from 'sharp';
import {backend, setUpBackend} from '../support/backend';
import {
  anOnlineDriver,
  aPendingDriver,
  ping,
  vehicleForm,
} from '../support/drivers';
import {client, refusal} from '../support/http';
import {PNG} from '../support/images';
import {aJob, report, sign, statusOf} from '../support/orders';
import {DEPOT} from '../support/places';

setUpBackend();

const SVG = Buffer.from(
  '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
);
const pngOfSize = bytes => Buffer.concat([PNG], bytes).toString('base64');

let driver, job;
beforeEach(async () => {
  driver = await anOnlineDriver();
  job = await aJob(driver, {status: 'picked_up'});
});

test.each([
  ['malformed JSON', () => driver.post('/tickets', '{"subject":'), 400, /JSON/],
  ['no body', () => driver.post('/tickets'), 400, /^body/],
  [
    'deeply nested JSON',
    () =>
      driver.post(
        '/pings',
        `{"pings":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
      ),
    400,
    /^pings/,
  ],
  [
    'a wrong type',
    () => driver.patch('/drivers/me', {online: 'yes'}),
    400,
    /^online/,
  ],
  [
    'an id that is not a UUID',
    () => driver.get('/orders/1;DROP'),
    400,
    /^id: must be a UUID/,
  ],
  ['a broken escape in the path', () => driver.get('/orders/%zz'), 400, /url/i],
  [
    'an email with a second header',
    () =>
      client().post('/auth/code', {email: 'a@example.com\nBcc: b@example.com'}),
    400,
    /^email/,
  ],
  [
    'a phone that is no number',
    () => driver.patch('/drivers/me', {phone: '12'}),
    400,
    /^phone/,
  ],
  [
    'NUL in a name',
    () => sign(driver, job, {receiverName: 'Mi\0ra'}),
    400,
    /^receiverName.*NUL/,
  ],
  [
    'NUL in a tracking token',
    () => client().get('/track/a%00b/feed'),
    400,
    /^token.*NUL/,
  ],
  [
    'half a character',
    () => sign(driver, job, {receiverName: 'Mira\ud83d'}),
    400,
    /^receiverName/,
  ],
  [
    'a latitude out of range',
    () => driver.sendPings(ping({lat: 91, lng: 0})),
    400,
    /^pings.0.lat/,
  ],
  [
    'a longitude out of range',
    () => sign(driver, job, {position: {lat: 0, lng: 181}}),
    400,
    /^position.lng/,
  ],
  [
    'a day that does not exist',
    () => sign(driver, job, {at: '2027-02-30T10:00:00Z'}),
    400,
    /^at/,
  ],
  [
    'an unknown reason',
    () => report(driver, job, 'failed', {reason: 'rain'}),
    400,
    /^reason/,
  ],
  [
    'an unknown time zone',
    () => driver.get('/earnings?timeZone=Mars/Base'),
    400,
    /^timeZone/,
  ],
  [
    'a made-up cursor',
    () => driver.get('/orders/history?cursor=5'),
    400,
    /^cursor/,
  ],
  [
    '501 pings',
    () => driver.sendPings(...Array(501).fill(ping(DEPOT))),
    400,
    /^pings.*500/,
  ],
  [
    'a body over 300 KB',
    () => driver.post('/tickets', {subject: 'x', body: 'x'.repeat(310_000)}),
    413,
    /too large/,
  ],
  [
    'a signature one byte over 200 KB',
    () => sign(driver, job, {pngBase64: pngOfSize(204_801)}),
    413,
    /200 KB/,
  ],
  [
    'a signature that is not base64',
    () => sign(driver, job, {pngBase64: '<png>'}),
    400,
    /^pngBase64/,
  ],
  [
    'a signature that is an SVG',
    () => sign(driver, job, {pngBase64: SVG.toString('base64')}),
    422,
    /PNG/,
  ],
  [
    'a signature that is cut short',
    () => sign(driver, job, {pngBase64: pngOfSize(45)}),
    422,
    /PNG/,
  ],
  ['an empty signature', () => sign(driver, job, {pngBase64: ''}), 422, /PNG/],
])(
  '%s is refused by name and changes nothing',
  async (_input, send, status, cause) => {
    expect(await send()).toMatchObject(
      refusal(status, expect.any(String), cause),
    );
    expect(await statusOf(job)).toBe('picked_up');
  },
);

test('a JPEG is refused as a signature', async () => {
  const pngBase64 = (await sharp(PNG).jpeg().toBuffer()).toString('base64');

  expect(await sign(driver, job, {pngBase64})).toMatchObject(
    refusal(422, 'not_an_image'),
  );
});

test('a signature of exactly 200 KB is taken', async () => {
  expect(
    (await sign(driver, job, {pngBase64: pngOfSize(204_800)})).status,
  ).toBe(200);
});

describe('a vehicle upload', () => {
  test.each([
    [
      'a photo that is text',
      {licencePhoto: Buffer.from('hello')},
      422,
      /^licencePhoto/,
    ],
    ['a photo that is an SVG', {licencePhoto: SVG}, 422, /^licencePhoto/],
    [
      'a photo over 10 MB',
      {licencePhoto: Buffer.alloc(10 * 1024 * 1024 + 1)},
      413,
      /too large/,
    ],
    ['a one-letter plate', {plate: 'B'}, 400, /^plate/],
    ['a capacity over 30,000 kg', {capacityKg: 30_001}, 400, /^capacityKg/],
  ])(
    'with %s is refused by name and changes nothing',
    async (_input, fields, status, cause) => {
      const applicant = await aPendingDriver();

      const reply = await applicant.post(
        '/vehicles',
        vehicleForm({type: 'truck', ...fields}),
      );

      expect(reply).toMatchObject(refusal(status, expect.any(String), cause));
      expect((await applicant.get('/drivers/me')).body.vehicle.type).toBe(
        'car',
      );
    },
  );

  test.each([
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="licencePhoto"; filename="a"\r\n\r\ncut short',
    ],
  ])('that is broken %s is refused', async (type, body) => {
    const headers = {
      authorization: `Bearer ${driver.token}`,
      'content-type': type,
    };

    const reply = await fetch(`${backend.url}/vehicles`, {
      method: 'POST',
      headers,
      body,
    });

    expect(reply.status).toBe(400);
  });
});
