import {setUpBackend} from '../support/backend';
import {aPendingDriver, setDriverStatus} from '../support/drivers';
import {onJob, online, signedIn} from '../support/journeys';
import {anOffer, setOrderStatus} from '../support/orders';
import {sees, until} from '../support/user';

setUpBackend();

describe('after the push socket dies silently, the app catches up on', () => {
  /** The socket stays open but hears nothing, until half a minute has passed for the channel. */
  async function missing(phone, change) {
    await phone.pushIsUp();
    const deaf = phone.socket;
    deaf.pause();
    await change();
    const {now} = Date;
    const later = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => now() + 30_000);
    await until(() => expect(phone.socket === deaf).toBe(false));
    later.mockRestore();
    deaf.terminate();
  }

  test('an approval', async () => {
    const {phone, driver} = await signedIn(await aPendingDriver());

    await missing(phone, () => setDriverStatus(driver, 'approved'));

    await sees('Go online to see offers');
  });

  test('an offer', async () => {
    const {phone} = await online();

    await missing(phone, anOffer);

    await sees('Nordhafen Depot');
  });

  test('a cancellation', async () => {
    const {phone, job} = await onJob();

    await missing(phone, () => setOrderStatus(job, 'cancelled'));

    await sees(new RegExp(`^Job ${job.reference} was cancelled`));
  });
});
