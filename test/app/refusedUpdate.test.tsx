import {setUpBackend} from '../support/backend';
import {deliver, onJob, openJob, reopen} from '../support/journeys';
import {answerWith} from '../support/network';
import {aJob, statusOf, untilStatus} from '../support/orders';
import {enabled, sees, tap} from '../support/user';

setUpBackend();

describe('an update that is refused with 422', () => {
  let phone, driver, job;
  beforeEach(async () => {
    ({phone, driver, job} = await onJob('at_pickup'));
    phone.network.on(/status$/, answerWith(422, 'step_refused'), 1);
    await tap('Picked up');
    await sees(new RegExp(`job ${job.reference} was refused and set aside`));
  });

  test("does not hold up another job's signature", async () => {
    const other = await aJob(driver, {status: 'picked_up'});
    await reopen(phone);
    await tap('Go back');
    await openJob(other);
    await enabled('Navigate to drop');

    await deliver(other);

    await untilStatus(other, 'delivered');
    expect(await statusOf(job)).toBe('at_pickup');
  });

  test("can be sent again, with its job's later updates", async () => {
    await deliver(job);
    await tap('2 updates set aside');

    await tap('Send again');

    await untilStatus(job, 'delivered');
  });

  test('can be discarded after confirming, which brings its button back', async () => {
    await tap('1 update set aside');
    await tap('Discard');
    await sees('Discard these updates?');

    await tap('Discard');

    await tap('Done');
    await enabled('Picked up');
  });
});
