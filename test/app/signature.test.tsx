import {setUpBackend} from '../support/backend';
import {deliver, onJob, openSignature} from '../support/journeys';
import {signaturesOf} from '../support/orders';
import {DROP} from '../support/places';
import {control, draw, enabled, sees, tap, type, until} from '../support/user';

setUpBackend();

describe('Signature', () => {
  test.each([
    ['fewer than ten points', 5, 'Mira Novak', 'Ask the receiver to sign'],
    ['a name of spaces', 20, '   ', 'Enter the receiver’s name'],
  ])('cannot be confirmed with %s', async (_lack, points, name, hint) => {
    await onJob('picked_up');
    await openSignature();

    await type('Receiver name', name);
    await draw(points);

    await sees(hint);
    expect(control('Confirm')).toBeDisabled();
  });

  test('cannot be confirmed after Clear', async () => {
    await onJob('picked_up');
    await openSignature();
    await tap('Fill in Mira Novak');
    await draw();
    await enabled('Confirm');

    await tap('Clear');

    await until(() => expect(control('Confirm')).toBeDisabled());
  });

  test('asks before a drawing is left behind', async () => {
    await onJob('picked_up');
    await openSignature();
    await draw();

    await tap('Go back');

    await sees('Leave without saving?');
  });

  test('stores where it was taken', async () => {
    const {phone, job} = await onJob('picked_up');
    await phone.set({position: DROP});

    await deliver(job);

    await until(async () =>
      expect(await signaturesOf(job)).toMatchObject([DROP]),
    );
  });

  test('stores no position rather than a stale one', async () => {
    const {phone, job} = await onJob('picked_up');
    await phone.set({hasGps: false});
    phone.clockSkewMs += 121_000;

    await deliver(job);

    await until(async () =>
      expect(await signaturesOf(job)).toMatchObject([{lat: null, lng: null}]),
    );
  });
});
