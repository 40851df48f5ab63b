import {screen} from '@testing-library/react-native';
import {ALL_GRANTED} from '../../dev/preview/standIns/world';
import {setUpBackend, sql} from '../support/backend';
import {
  aPendingDriver,
  setDriverStatus,
  storedDriver,
} from '../support/drivers';
import {
  atHome,
  deliver,
  onJob,
  online,
  signedIn,
  signOut,
} from '../support/journeys';
import {dropRequest, loseReply} from '../support/network';
import {aJob} from '../support/orders';
import {control, enabled, sees, tap, type, until} from '../support/user';

setUpBackend();

const keysOf = (phone, {email}) =>
  [...phone.disk.values.keys()].filter(key => key.includes(email));

test.each(['pending', 'rejected', 'suspended'])(
  'a %s driver can reach Support, sign-out and deletion',
  async status => {
    const driver = await aPendingDriver();
    await setDriverStatus(driver, status, 'Blurred photo');
    await signedIn(driver);

    await tap('Profile');

    for (const name of [/^Support/, 'Sign out', 'Delete account']) {
      await enabled(name);
    }
  },
);

describe('Profile', () => {
  test('shows an edited name once it is saved', async () => {
    await atHome();
    await tap('Profile');
    await tap(/^Sam Keller/);
    await type('Full name', 'Самира Келлер');

    await tap('Save');

    await enabled(/^Самира Келлер/);
  });

  test('warns before a change of vehicle type, which returns to Pending Approval', async () => {
    await atHome();
    await tap('Profile');
    await tap(/^Car/);
    await tap('Truck', 'radio');
    await tap('Save');

    await tap('Change type');

    await sees('Pending');
  });

  test('shows the location permission, and links to Settings', async () => {
    const {phone} = await atHome({
      grants: {...ALL_GRANTED, location: 'foreground'},
    });
    await tap('Profile');

    await tap(/^Location, Only while the app is open/);

    expect(phone.world().links).toEqual(['app-settings:']);
  });
});

describe('signing out', () => {
  test('takes the driver offline on the server', async () => {
    const {driver} = await online();

    await signOut();

    await until(async () =>
      expect(await storedDriver(driver)).toMatchObject({online: false}),
    );
  });

  test("leaves neither the token nor a receiver's details on the phone", async () => {
    const {phone, driver} = await online();
    await aJob(driver);
    await enabled('Jobs, 1');

    await signOut();

    expect(JSON.stringify([...phone.disk.values])).not.toMatch(
      /"token"|Mira Novak|Keller/,
    );
  });
});

describe('deletion', () => {
  async function deleteAccount() {
    await tap('Profile');
    await tap('Delete account');
    await sees(/^Settle any pay/);
    await tap('Delete');
    await sees('Send code');
  }

  test('erases the driver on the server and on the phone', async () => {
    const {phone, driver} = await online();

    await deleteAccount();

    expect(await storedDriver(driver)).toMatchObject({full_name: null});
    await until(() => expect(keysOf(phone, driver)).toEqual([]));
  });

  test('erases the phone even when its reply is lost', async () => {
    const {phone, driver} = await online();
    phone.network.on(/^DELETE/, loseReply);

    await deleteAccount();

    await until(() => expect(keysOf(phone, driver)).toEqual([]));
  });

  test('waits until a queued signature is sent', async () => {
    const {phone, job} = await onJob('picked_up');
    await phone.set({connected: false});
    await deliver(job);
    await tap('See offers');

    await tap('Profile');

    await sees('Your waiting updates must be sent first.');
    expect(control('Delete account')).toBeDisabled();
  });
});

describe('Support', () => {
  const MESSAGE = 'When will I be paid?';
  let phone, driver;
  beforeEach(async () => {
    ({phone, driver} = await signedIn(await aPendingDriver()));
    await tap(/^Support/);
    await type('Subject', 'Pay day');
    await type('Message', MESSAGE);
  });

  test('creates a ticket', async () => {
    await tap('Send message');

    await sees('Message sent');
    expect(
      await sql('SELECT body FROM support_tickets WHERE driver_id = $1', [
        driver.id,
      ]),
    ).toEqual([{body: MESSAGE}]);
  });

  test('refuses a message under ten characters', async () => {
    await type('Message', 'Help');

    await tap('Send message');

    await sees('Write 10 to 2,000 characters.');
  });

  test('keeps the message when sending fails', async () => {
    phone.network.on(/tickets/, dropRequest);

    await tap('Send message');

    await sees(/cannot be reached/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });

  test('asks before leaving an unsent message', async () => {
    await tap('Go back');

    await tap('Leave');

    await sees('We are checking your details');
  });
});
