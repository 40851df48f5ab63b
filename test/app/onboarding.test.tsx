import {act, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {createScriptedPushChannel} from '../../dev/preview/standIns/scriptedPushChannel';
import {setUpBackend} from '../support/backend';
import {
  anAccount,
  aPendingDriver,
  newEmail,
  PROFILE,
  setDriverStatus,
} from '../support/drivers';
import {fillInOnboarding, signedIn} from '../support/journeys';
import {dropRequest} from '../support/network';
import {sees, tap, type} from '../support/user';

setUpBackend();

const profileOf = async driver => (await driver.get('/drivers/me')).body;

describe('Onboarding', () => {
  test('shows each fault beside its field', async () => {
    await signedIn({email: newEmail()});

    await tap('Submit for approval');

    for (const rule of [
      /^Enter your name/,
      /^Enter a full local number/,
      /^A plate has/,
      /^Enter the make/,
      /^Enter a whole number/,
      /^Add a photo/,
    ]) {
      await sees(rule);
    }
  });

  test('takes a bike with neither plate nor licence', async () => {
    await signedIn({email: newEmail()});
    await fillInOnboarding();
    await tap('Bike', 'radio');
    await type('Plate (optional)', '');

    await tap('Submit for approval');

    await sees('Pending');
    await sees('Bike');
  });

  test('reads a local number in the country found by searching', async () => {
    const {driver} = await signedIn({email: newEmail()});
    await fillInOnboarding();
    await tap('Country, Germany');
    await type('Search', 'turki');
    await tap('Türkiye');
    await type('Phone', '0532 123 45 67');

    await tap('Submit for approval');

    await sees('Pending');
    expect(await profileOf(driver)).toMatchObject({
      country: 'TR',
      phone: '+905321234567',
    });
  });

  test('previews the licence photo', async () => {
    await signedIn({email: newEmail()});

    await tap('Library');

    expect(await screen.findByLabelText('Licence photo')).toHaveProp('source', {
      uri: 'file:///licence.png',
    });
  });

  test('keeps what was typed when the upload fails', async () => {
    const {phone} = await signedIn({email: newEmail()});
    await fillInOnboarding();
    phone.network.on(/vehicles/, dropRequest, 1);
    await tap('Submit for approval');
    await sees(/cannot be reached/);

    await tap('Submit for approval');

    await sees('Car · BMU123');
  });

  test('resumes where it broke off', async () => {
    const account = await anAccount();
    await account.post('/drivers', PROFILE);

    await signedIn(account);

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue(
      'Sam Keller',
    );
  });
});

describe('Pending Approval', () => {
  async function rejected() {
    const {phone, driver} = await signedIn(await aPendingDriver());
    await phone.pushIsUp();
    await setDriverStatus(driver, 'rejected', 'The plate is wrong');
    await sees('Rejected');
    return {phone, driver};
  }

  test('shows a rejection with its reason, and notifies', async () => {
    const {phone} = await rejected();

    await sees('The plate is wrong');
    expect(phone.world().notifications).toMatchObject([
      {topic: 'account', body: 'The plate is wrong'},
    ]);
  });

  test('resubmits from the same form, filled in', async () => {
    const {driver} = await rejected();
    await tap('Edit and resubmit');
    await type('Plate', 'B-NEW 1');

    await tap('Submit for approval');

    await sees('Pending');
    expect(await profileOf(driver)).toMatchObject({
      fullName: 'Sam Keller',
      vehicle: {plate: 'BNEW1', hasLicencePhoto: true},
    });
  });

  test('refreshes by pull when there is no push', async () => {
    const {driver} = await signedIn(await aPendingDriver(), {
      services: {
        pushChannel: createScriptedPushChannel([
          {afterMs: 0, event: {type: 'channel', up: true}},
        ]),
      },
    });
    await sees('Pending');
    await setDriverStatus(driver, 'approved');

    await act(async () =>
      screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
    );

    await sees('Go online to see offers');
  });
});
