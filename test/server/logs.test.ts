import {buildServer} from '../../server/src/buildServer';
import {createRouter} from '../../server/src/routing/router';
import {backend, setUpBackend} from '../support/backend';
import {newEmail, PROFILE} from '../support/drivers';
import {client} from '../support/http';
import {anOrder} from '../support/orders';

setUpBackend();

let server, url, lines, send;
beforeEach(async () => {
  lines = [];
  send = jest.fn();
  server = await buildServer({
    settings: {
      AUTH_SECRET: 'secret',
      PUBLIC_URL: backend.url,
      TRUSTED_PROXIES: 'loopback',
      PING_RETENTION_DAYS: 30,
    },
    pool: backend.pool,
    mailer: {send},
    router: createRouter(),
    log: {stream: {write: line => lines.push(line)}},
  });
  url = await server.listen({host: '127.0.0.1', port: 0});
});
afterEach(() => server.close());

test('a request is logged as JSON, by its route', async () => {
  await client(undefined, url).get('/track/abc/feed');

  expect(lines.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      method: 'GET',
      route: '/track/:token/feed',
      status: 404,
    }),
  );
});

test('logs hold no codes, tokens or personal data', async () => {
  const anyone = client(undefined, url);
  const email = newEmail();
  const {tracking_token} = await anOrder();
  await anyone.post('/auth/code', {email});
  const code = send.mock.calls[0][0].text.slice(0, 6);
  const {token} = (await anyone.post('/auth/verify', {email, code})).body;
  await client(token, url).post('/drivers', PROFILE);
  await anyone.get(`/track/${tracking_token}`);
  await anyone.get(`/track/${tracking_token}/mistyped`);

  expect(lines.join()).not.toMatch(
    new RegExp(
      [
        email,
        `\\b${code}\\b`,
        token,
        tracking_token,
        'Keller',
        '3023125000',
      ].join('|'),
    ),
  );
});

test("a mail server's complaint is logged without the address in it", async () => {
  const email = newEmail();
  send.mockRejectedValue(
    Object.assign(new Error(`550 <${email}> unknown`), {code: 'EENVELOPE'}),
  );

  await client(undefined, url).post('/auth/code', {email});

  expect(lines.join()).toContain('EENVELOPE');
  expect(lines.join()).not.toContain(email);
});
