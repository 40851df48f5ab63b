import {execFile} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {parse} from 'csv-parse/sync';
import sharp from 'sharp';
import {backend, setUpBackend, sql} from '../support/backend';
import {anOnlineDriver, aPendingDriver} from '../support/drivers';
import {PNG} from '../support/images';
import {aJob, backdate, setOrderStatus, sign} from '../support/orders';
import {DROP, northOf} from '../support/places';

setUpBackend();

const SAMPLE = readFileSync('docs/bookings.csv', 'utf8');
const folder = mkdtempSync(join(tmpdir(), 'waybill-operator-'));
afterAll(() => rmSync(folder, {recursive: true}));

const exported = name => readFileSync(join(folder, 'exports', name));

function operator(...args) {
  const env = {
    ...backend.settings,
    PUBLIC_URL: 'https://waybill.example.com/',
    INIT_CWD: folder,
  };
  return new Promise(resolve =>
    execFile(
      process.execPath,
      ['--import', 'tsx', 'server/src/operator/main.ts', ...args],
      {env},
      (error, stdout, stderr) =>
        resolve({exitCode: error?.code ?? 0, stdout, stderr}),
    ),
  );
}

test.each(['import', 'licence', 'proof', 'payouts'])(
  '%s explains itself',
  async command => {
    expect((await operator(command, '--help')).stdout).toContain(
      `Usage: npm run operator -- ${command}`,
    );
  },
);

test.each([
  [['import', 'missing.csv'], /Cannot read missing.csv/],
  [['licence', 'nobody@example.com'], /No driver has/],
  [['proof', 'ZZZ'], /No order has/],
  [['payouts', '--from', '2027-01-01', '--to', '2027-01-31'], /--time-zone/],
  [
    [
      'payouts',
      '--from',
      '01/02/2027',
      '--to',
      '2027-01-31',
      '--time-zone',
      'UTC',
    ],
    /YYYY-MM-DD/,
  ],
])('%j fails and says why', async (args, why) => {
  expect(await operator(...args)).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(why),
  });
});

describe('import', () => {
  test('prints the reference and tracking link of each order in a file with a byte-order mark', async () => {
    writeFileSync(join(folder, 'day.csv'), `\ufeff${SAMPLE}`);

    const {stdout} = await operator('import', 'day.csv');

    const [order] = await sql(
      `SELECT * FROM orders WHERE booking_id = 'B-1001'`,
    );
    expect(stdout).toContain(
      `B-1001  booked  ${order.reference}  https://waybill.example.com/track/${order.tracking_token}\n`,
    );
  });

  test('refuses another encoding rather than garble its names', async () => {
    writeFileSync(join(folder, 'latin1.csv'), SAMPLE, 'latin1');

    expect((await operator('import', 'latin1.csv')).stderr).toContain(
      'save it as "CSV UTF-8"',
    );
  });
});

test("licence saves the photo, found by the driver's email", async () => {
  const driver = await aPendingDriver();

  await operator('licence', driver.email.toUpperCase());

  expect(
    await sharp(exported(`licence-${driver.id}.jpg`)).metadata(),
  ).toMatchObject({format: 'jpeg'});
});

describe('proof', () => {
  test('saves the signature, found by a reference typed loosely', async () => {
    const {reference} = await aJob(await anOnlineDriver(), {
      status: 'delivered',
    });

    await operator('proof', reference.toLowerCase().replace('-', ''));

    expect(exported(`proof-${reference}.png`)).toEqual(PNG);
  });

  test('saves the timeline and how far from the drop it was signed', async () => {
    const driver = await anOnlineDriver();
    const job = await aJob(driver, {status: 'picked_up'});
    await sign(driver, job, {position: northOf(DROP, 40)});

    await operator('proof', job.reference);

    expect(String(exported(`proof-${job.reference}.txt`))).toMatch(
      /40 m from the drop.*booked.*accepted.*at_pickup.*picked_up.*delivered/s,
    );
  });

  test('saves a signature that came after a cancellation', async () => {
    const driver = await anOnlineDriver();
    const job = await aJob(driver);
    await setOrderStatus(job, 'cancelled');
    await sign(driver, job);

    await operator('proof', job.id);

    expect(exported(`proof-${job.reference}.png`)).toEqual(PNG);
  });

  test("keeps a signer's name from forging a line or driving the terminal", async () => {
    const driver = await anOnlineDriver();
    const job = await aJob(driver, {status: 'picked_up'});
    await sign(driver, job, {receiverName: 'Mira\n\u001b[2JStatus'});

    expect((await operator('proof', job.reference)).stdout).toContain(
      'Mira [2JStatus',
    );
  });
});

describe('payouts', () => {
  async function januaryPayouts(driver, deliveries) {
    for (const {signedAt = '2026-01-15T12:00:00Z', ...fields} of deliveries) {
      await backdate(
        await aJob(driver, {status: 'delivered', ...fields}),
        signedAt,
      );
    }
    const {stdout} = await operator(
      'payouts',
      '--from',
      '2026-01-01',
      '--to',
      '2026-01-31',
      '--time-zone',
      'America/Sao_Paulo',
    );
    return parse(stdout, {columns: true, bom: true}).filter(
      row => row.driver_id === driver.id,
    );
  }

  test('have one row per driver and currency', async () => {
    expect(
      await januaryPayouts(await anOnlineDriver(), [{}, {}, {currency: 'BRL'}]),
    ).toMatchObject([
      {currency: 'BRL', deliveries: '1', amount: '8.40'},
      {currency: 'EUR', deliveries: '2', amount: '16.80'},
    ]);
  });

  test('begin and end at midnight in the stated time zone', async () => {
    const payouts = await januaryPayouts(await anOnlineDriver(), [
      {signedAt: '2025-12-31T23:59:00-03:00', payout_amount: 1},
      {signedAt: '2026-01-31T23:50:00-03:00', payout_amount: 20},
      {signedAt: '2026-02-01T00:00:00-03:00', payout_amount: 300},
    ]);

    expect(payouts).toMatchObject([{amount: '20.00'}]);
  });

  test("keep a driver's name from running as a formula", async () => {
    const driver = await anOnlineDriver({profile: {fullName: '=SUM(A1,A2)'}});

    expect(await januaryPayouts(driver, [{}])).toMatchObject([
      {name: "'=SUM(A1,A2)"},
    ]);
  });
});
