import {backend, setUpBackend, sql} from '../support/backend';
import {aPendingDriver, setDriverStatus} from '../support/drivers';
import {eventually} from '../support/eventually';
import {refusal} from '../support/http';

setUpBackend();

const TICKET = {subject: 'Pay day', body: 'When will I be paid?'};

let driver;
beforeEach(async () => {
  driver = await aPendingDriver();
});

const receivesOnly = (...mails) =>
  eventually(() =>
    expect(
      backend.inbox.mails.filter(({to}) => to === driver.email),
    ).toMatchObject(mails),
  );

describe('a decision', () => {
  test('to approve is emailed', async () => {
    await setDriverStatus(driver, 'approved');

    await receivesOnly({subject: expect.stringContaining('approved')});
  });

  test('to reject is emailed with its reason', async () => {
    await setDriverStatus(driver, 'rejected', 'Blurred photo');

    await receivesOnly({text: expect.stringContaining('Blurred photo')});
  });

  test('does not overtake an earlier one that was postponed', async () => {
    await sql(`
      UPDATE drivers SET status = 'rejected', rejection_reason = 'Blurred' WHERE id = '${driver.id}';
      UPDATE mail_outbox SET send_after = now() + interval '2 seconds'`);

    await setDriverStatus(driver, 'approved');

    await receivesOnly(
      {text: expect.stringContaining('rejected')},
      {text: expect.stringContaining('approved')},
    );
  });

  test('is emailed later when the mail server is down', async () => {
    backend.inbox.down = true;
    await setDriverStatus(driver, 'approved');
    await eventually(async () =>
      expect(
        await sql(
          `SELECT FROM mail_outbox WHERE attempts > 0 AND send_after < now() + interval '1 minute'`,
        ),
      ).toHaveLength(1),
    );

    backend.inbox.down = false;

    await receivesOnly({subject: expect.stringContaining('approved')});
  });
});

describe('a ticket', () => {
  const tickets = () =>
    sql('SELECT subject, body FROM support_tickets WHERE driver_id = $1', [
      driver.id,
    ]);
  const answer = reply =>
    sql('UPDATE support_tickets SET reply = $2 WHERE driver_id = $1', [
      driver.id,
      reply,
    ]);

  test('can come from a suspended driver', async () => {
    await setDriverStatus(driver, 'suspended');

    await driver.post('/tickets', TICKET);

    expect(await tickets()).toEqual([TICKET]);
  });

  test('sent twice is stored once', async () => {
    await Promise.all([
      driver.post('/tickets', TICKET),
      driver.post('/tickets', TICKET),
    ]);

    expect(await tickets()).toEqual([TICKET]);
  });

  test.each([
    [9, 400],
    [10, 200],
    [2000, 200],
    [2001, 400],
  ])('of %i characters gets %i', async (length, status) => {
    expect(
      (await driver.post('/tickets', {...TICKET, body: '🚚'.repeat(length)}))
        .status,
    ).toBe(status);
  });

  test('is refused the eleventh time in an hour', async () => {
    await Promise.all(
      Array.from({length: 10}, (_, index) =>
        driver.post('/tickets', {...TICKET, subject: `No. ${index}`}),
      ),
    );

    expect(await driver.post('/tickets', TICKET)).toMatchObject(
      refusal(429, 'rate_limited'),
    );
  });

  test('has its reply emailed to the driver', async () => {
    await driver.post('/tickets', TICKET);

    await answer('On Friday.');

    await receivesOnly({
      subject: 'Re: Pay day',
      text: expect.stringContaining('On Friday.'),
    });
  });

  test('cannot add a header to that mail through its subject', async () => {
    await driver.post('/tickets', {
      ...TICKET,
      subject: 'Hi\r\nBcc: other@example.com',
    });

    await answer('Hello.');

    await receivesOnly({subject: 'Re: Hi Bcc: other@example.com'});
  });
});
