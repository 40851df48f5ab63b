import {launchChromium} from '../../dev/chromium';
import {backend, setUpBackend, sql} from '../support/backend';
import {anOnlineDriver, ping} from '../support/drivers';
import {eventually} from '../support/eventually';
import {aJob, report, sign} from '../support/orders';
import {DEPOT, DROP, northOf} from '../support/places';

setUpBackend();

let browser, page, driver;
beforeAll(async () => {
  browser = await launchChromium();
});
beforeEach(async () => {
  page = await browser.newPage({
    viewport: {width: 320, height: 568},
    locale: 'en-GB',
  });
  driver = await anOnlineDriver();
});
afterEach(() => page.close());
afterAll(() => browser.close());

const text = () => page.innerText('main');
const shows = pattern =>
  eventually(async () => expect(await text()).toMatch(pattern));

async function follow(status) {
  const job = await aJob(driver, {status});
  await driver.sendPings(ping(northOf(DEPOT, 2500)));
  const response = await page.goto(
    `${backend.url}/track/${job.tracking_token}`,
  );
  await shows(/Position updated/);
  return {job, response};
}

test("shows the driver's distance and ETA to the pickup", async () => {
  await follow('accepted');

  await shows(/To the pickup\s+2\.5 km\s+Expected in\s+5 min/);
});

test('follows the driver live', async () => {
  await follow('picked_up');

  await driver.sendPings(ping(northOf(DROP, 400)));

  await shows(/To you\s+400 m/);
});

test('moves through the steps live', async () => {
  const {job} = await follow('accepted');

  await report(driver, job, 'at_pickup');

  await eventually(async () =>
    expect(await page.innerText('[aria-current]')).toBe('Driver at pickup'),
  );
});

test('links to the position in Google Maps', async () => {
  await follow('accepted');

  await driver.sendPings(ping(DROP));

  await eventually(async () =>
    expect(await page.getByRole('link').getAttribute('href')).toBe(
      'https://www.google.com/maps/search/?api=1&query=52.538,13.4095',
    ),
  );
});

test('says how old the position is', async () => {
  const {job} = await follow('accepted');

  await sql(
    `UPDATE driver_positions SET recorded_at = now() - interval '3 minutes'`,
  );
  await sql(
    `UPDATE orders SET accepted_at = now() - interval '1 hour' WHERE id = $1`,
    [job.id],
  );

  await shows(/Position updated 3 minutes ago/);
});

test('shows only the outcome once the order has ended', async () => {
  const {job} = await follow('picked_up');

  await sign(driver, job);

  await shows(/^Delivered\s+Your parcel was handed over and signed for\.$/);
});

test('holds no names, phone numbers or addresses', async () => {
  await follow('picked_up');

  expect(await page.content()).not.toMatch(
    /Mira|Keller|23125|Kastanienallee|Sellerstraße|Nordhafen/,
  );
});

test('loads nothing from another host, and sends no referrer', async () => {
  const requests = [];
  page.on('request', request =>
    requests.push({
      origin: new URL(request.url()).origin,
      referrer: request.headers().referer || null,
    }),
  );

  await follow('accepted');

  expect(requests).toEqual(
    Array(Math.max(4, requests.length)).fill({
      origin: backend.url,
      referrer: null,
    }),
  );
});

test('is not cached', async () => {
  const {response} = await follow('accepted');

  expect(response.headers()['cache-control']).toBe('no-store');
});

test('recovers from a server that was unavailable', async () => {
  await page.route('**/events', route => route.fulfill({status: 503}), {
    times: 1,
  });

  await follow('accepted');

  expect(await text()).not.toMatch(/Connection lost/);
});

test('explains a link that leads nowhere', async () => {
  await page.goto(`${backend.url}/track/cut-short`);

  await shows(/We cannot find this delivery/);
});
