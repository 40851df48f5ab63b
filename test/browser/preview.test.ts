import sharp from 'sharp';
import {launchChromium} from '../../dev/chromium';
import {startPreviewProcess} from '../../dev/previewProcess';
import {PreviewUser} from '../../dev/previewUser';
import {SAMPLE_DRIVER_EMAIL} from '../../dev/sample/seed';
import {openPool} from '../../server/src/database/pool';
import {eventually} from '../support/eventually';

// The first bundle on a new machine takes a while.
jest.setTimeout(420_000);

let preview, pool, browser, user;
beforeAll(async () => {
  browser = await launchChromium();
  preview = await startPreviewProcess();
  pool = await openPool(preview.databaseUrl);
});
beforeEach(async () => {
  user = await PreviewUser.open(browser, preview.url);
});
afterEach(async () => {
  await user.page.close();
  expect(user.complaints).toEqual([]);
});
afterAll(async () => {
  await browser?.close();
  await pool?.end();
  await preview?.stop();
});

async function carryAnOrderToTheDoor() {
  await user.goOnlineFirstTime();
  await user.inPanel('Book one');
  await user.pullOfferRight();
  await user.letGo();
  await user.tap(/^Next stop/);
  await user.tap('Navigate to pickup');
  await user.inPanel('Drive there');
  await user.sees('· 0 m');
  for (const button of [
    'Arrived at pickup',
    'Picked up',
    'Navigate to drop',
    'Collect signature',
  ]) {
    await user.tap(button);
  }
}

async function confirmAs(receiver) {
  await user.type('Receiver name', receiver);
  await user.tap('Confirm');
  return eventually(async () => {
    const {rows} = await pool.query(
      `SELECT status, bytes FROM signatures JOIN orders ON orders.id = order_id JOIN images ON path = image_path
       WHERE signatures.receiver_name = $1`,
      [receiver],
    );
    expect(rows).toMatchObject([{status: 'delivered'}]);
    return rows[0].bytes;
  });
}

test('a new driver goes from sign-in to a signed delivery', async () => {
  await user.signIn('new@example.com');
  await user.fillInOnboarding();
  await user.tap('Submit for approval');
  await user.sees('Pending');
  await pool.query(
    `UPDATE drivers SET status = 'approved' WHERE status = 'pending'`,
  );
  await carryAnOrderToTheDoor();

  await user.drawSignature();
  const png = await confirmAs('A Neighbour');

  const [red] = (await sharp(png).stats()).channels;
  expect({darkInk: red.min < 60, whitePaper: red.mean > 240}).toEqual({
    darkInk: true,
    whitePaper: true,
  });
  await user.tap('History');
  await user.tap(/Signed by A Neighbour/);
  await user.phone
    .getByRole('img', {name: 'Signature of A Neighbour'})
    .waitFor();
});

test('a dense scribble is still delivered, under 200 KB', async () => {
  await user.signIn(SAMPLE_DRIVER_EMAIL);
  await carryAnOrderToTheDoor();
  const scribble = Array.from({length: 250}, (_point, step) => ({
    x: (step * step * 37) % 320,
    y: ((step * step * 53) % 490) - 245,
  }));

  await user.drag(
    user.phone.getByRole('img', {name: 'Signing area'}),
    scribble,
  );
  await user.letGo();

  expect((await confirmAs('A Scribbler')).length).toBeLessThanOrEqual(
    200 * 1024,
  );
});
