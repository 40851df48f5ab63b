import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {connect} from 'node:net';
import {Client} from 'pg';
import {databaseUrl} from '../../dev/database';
import {startServerProcess} from '../../dev/serverProcess';
import {backend, setUpBackend, sql} from '../support/backend';
import {anOnlineDriver, aPendingDriver, ping} from '../support/drivers';
import {eventually} from '../support/eventually';
import {client, refusal} from '../support/http';
import {followFeed, listenForPushes} from '../support/listeners';
import {accept, aJob, offeredOrders} from '../support/orders';
import {DROP} from '../support/places';

setUpBackend();

describe('with two processes', () => {
  let second;
  beforeAll(async () => {
    second = await startServerProcess(backend.settings);
  });
  afterAll(() => second.stop());

  test('one of twenty drivers gets a whole three-order card, and nineteen get 409', async () => {
    const drivers = await Promise.all(
      Array.from({length: 20}, () => anOnlineDriver()),
    );
    const orders = await offeredOrders(3);

    const replies = await Promise.all(
      drivers.map(({token}, index) =>
        accept(client(token, index % 2 ? second.url : backend.url), ...orders),
      ),
    );

    expect(replies.flatMap(({body}) => body.accepted?.length ?? [])).toEqual([
      3,
    ]);
    expect(
      replies.filter(
        ({status, body}) => status === 409 && body.code === 'order_taken',
      ),
    ).toHaveLength(19);
  });

  test('a push reaches a phone on the other one', async () => {
    const pushes = await listenForPushes(await anOnlineDriver(), second.url);

    const job = await aJob(await anOnlineDriver());

    await pushes.receives({type: 'offer_gone', orderIds: [job.id]});
  });

  test('a position reaches a customer on the other one', async () => {
    const driver = await anOnlineDriver();
    const stream = await followFeed(await aJob(driver), second.url);

    await driver.sendPings(ping(DROP));

    await stream.shows({position: DROP});
  });

  test('each mail is sent once', async () => {
    const drivers = await Promise.all(
      Array.from({length: 10}, () => aPendingDriver()),
    );

    await sql(
      `UPDATE drivers SET status = 'rejected', rejection_reason = 'Blurred' WHERE status = 'pending'`,
    );

    await eventually(async () =>
      expect(await sql('SELECT FROM mail_outbox')).toEqual([]),
    );
    const rejections = backend.inbox.mails.filter(mail =>
      mail.text.includes('Blurred'),
    );
    expect(rejections.map(mail => mail.to).sort()).toEqual(
      drivers.map(driver => driver.email).sort(),
    );
  });
});

describe('when the database goes away', () => {
  /** Drops and refuses every connection, as a restart does, but for one that `meanwhile` may use. */
  async function duringAnOutage(meanwhile) {
    const admin = new Client(databaseUrl('postgres'));
    const survivor = new Client(backend.settings.DATABASE_URL);
    await Promise.all([admin.connect(), survivor.connect()]);
    await admin.query(
      `ALTER DATABASE ${survivor.database} ALLOW_CONNECTIONS false`,
    );
    try {
      await survivor.query(
        `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
         WHERE datname = current_database() AND pid <> pg_backend_pid() AND backend_type = 'client backend'`,
      );
      return await meanwhile(survivor);
    } finally {
      await admin.query(
        `ALTER DATABASE ${survivor.database} ALLOW_CONNECTIONS true`,
      );
      await Promise.all([admin.end(), survivor.end()]);
    }
  }

  test('a phone is told to catch up on what it missed', async () => {
    const driver = await aPendingDriver();
    const pushes = await listenForPushes(driver);

    await duringAnOutage(db =>
      db.query(`UPDATE drivers SET status = 'approved' WHERE id = $1`, [
        driver.id,
      ]),
    );

    await pushes.receives({type: 'changed'});
  });

  test("a customer's stream catches up", async () => {
    const job = await aJob(await anOnlineDriver());
    const stream = await followFeed(job);

    await duringAnOutage(db =>
      db.query(`UPDATE orders SET status = 'cancelled' WHERE id = $1`, [
        job.id,
      ]),
    );

    await stream.shows({status: 'cancelled'});
  });

  test('a signed-in call gets 503, not 401', async () => {
    const driver = await anOnlineDriver();

    expect(
      await duringAnOutage(() => driver.sendPings(ping(DROP))),
    ).toMatchObject(refusal(503, 'unavailable'));
  });

  test('health fails until it is back', async () => {
    expect((await duringAnOutage(() => client().get('/health'))).status).toBe(
      503,
    );
    expect((await client().get('/health')).status).toBe(200);
  });
});

test('a process stops cleanly with a socket, a stream and a silent connection open', async () => {
  const server = await startServerProcess(backend.settings);
  const driver = await anOnlineDriver();
  await listenForPushes(driver, server.url);
  await followFeed(await aJob(driver), server.url);
  await once(connect(Number(new URL(server.url).port), '127.0.0.1'), 'connect');

  expect(await server.stop()).toBe(0);
});

test('the server refuses to start without its settings, and names them', () => {
  const {status, stderr} = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'server/src/main.ts'],
    {
      env: {...backend.settings, AUTH_SECRET: ''},
      encoding: 'utf8',
    },
  );

  expect({status, stderr}).toEqual({
    status: 1,
    stderr:
      'MAIL_FROM is not set; AUTH_SECRET is not set; PUBLIC_URL is not set.\n',
  });
});

test("the OpenAPI document carries the contract's limits", async () => {
  const {body} = await client().get('/openapi.json');

  const {schema} =
    body.paths['/pings'].post.requestBody.content['application/json'];
  expect(schema.properties.pings).toMatchObject({
    maxItems: 500,
    items: {properties: {lat: {maximum: 90}}},
  });
});
