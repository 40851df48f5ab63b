import {screen} from '@testing-library/react-native';
import {backend, setUpBackend} from '../support/backend';
import {newEmail} from '../support/drivers';
import {atHome} from '../support/journeys';
import {dropRequest} from '../support/network';
import {aPhone} from '../support/phone';
import {sees, tap, type, until} from '../support/user';

setUpBackend();

describe('on a fresh install', () => {
  let phone, email;
  beforeEach(async () => {
    email = newEmail();
    phone = await aPhone();
    phone.launch();
  });

  async function askForCode(typed = email) {
    await type('Email', typed);
    await tap('Send code');
  }

  test('a mistyped email is pointed out, and nothing is sent', async () => {
    await askForCode('sam@');

    await sees('Enter a valid email address.');
    expect(phone.network.requests).toEqual([]);
  });

  test('an unreachable server gives a retry that keeps the typed email', async () => {
    phone.network.on(/auth\/code/, dropRequest, 1);
    await askForCode();

    await tap('Try again');

    await sees(new RegExp(`we sent to ${email}`));
  });

  test('a mail server that is down is named as the cause', async () => {
    backend.inbox.down = true;

    await askForCode();

    await sees(/^We could not send the email/);
  });

  describe('at the code step', () => {
    beforeEach(async () => {
      await askForCode();
      await sees('Check your email');
    });

    test('a wrong code shows "Code invalid"', async () => {
      await type(
        '6-digit code',
        backend.inbox.lastCodeFor(email) === '000000' ? '111111' : '000000',
      );
      await tap('Sign in');

      await sees('Code invalid');
    });

    test('a code pasted with the words around it works', async () => {
      await type(
        '6-digit code',
        `Code: ${backend.inbox.lastCodeFor(email)}. It works for 10 minutes.`,
      );
      await tap('Sign in');

      await sees('Become a driver');
    });

    test('the code can be sent again after half a minute', async () => {
      phone.clockSkewMs += 30_000;

      await tap('Resend code');

      await until(() =>
        expect(
          backend.inbox.mails.filter(mail => mail.to === email),
        ).toHaveLength(2),
      );
    });

    test('"Change email" returns to the email as typed', async () => {
      await tap('Change email');

      expect(await screen.findByLabelText('Email')).toHaveDisplayValue(email);
    });
  });
});

test('a token that the keychain kept through a reinstall is cleared', async () => {
  const phone = await aPhone();
  phone.disk.values.set('token', 'from-the-last-install');

  phone.launch();

  await sees('Send code');
  expect(phone.disk.values.has('token')).toBe(false);
});

test('an unreachable server signs nobody out', async () => {
  const {phone} = await atHome();
  phone.network.on(/./, dropRequest);

  await phone.restart();
  await tap('History');

  await sees('This could not be loaded');
  expect(phone.disk.values.has('token')).toBe(true);
});

test.each([
  ['es-MX', 'Enviar código'],
  ['ru-RU', 'Получить код'],
  ['ja-JP', 'Send code'],
])('a phone set to %s reads "%s"', async (languageTag, text) => {
  (await aPhone({languageTag})).launch();

  await sees(text);
});
