import {backend, setUpBackend, sql} from '../support/backend';
import {
  anAccount,
  anOnlineDriver,
  aPendingDriver,
  newEmail,
  requestCode,
  storedDriver,
} from '../support/drivers';
import {client, refusal} from '../support/http';

setUpBackend();

const CODE_INVALID = refusal(400, 'code_invalid', /^Code invalid$/);
const verify = (email, code) => client().post('/auth/verify', {email, code});
const wrong = code => (code === '000000' ? '000001' : '000000');
const times = (count, act) => Promise.all(Array.from({length: count}, act));

let email;
beforeEach(() => {
  email = newEmail();
});

describe('a sign-in code', () => {
  test('gives a new user a token and no driver', async () => {
    const {body} = await verify(email, await requestCode(email));

    expect(body).toEqual({token: expect.any(String), driver: null});
  });

  test('gives a returning user their driver', async () => {
    const driver = await aPendingDriver();

    const {body} = await verify(driver.email, await requestCode(driver.email));

    expect(body.driver).toMatchObject({id: driver.id, status: 'pending'});
  });

  test('ignores the case and outer spaces of the email', async () => {
    const code = await requestCode(email);

    expect((await verify(` ${email.toUpperCase()} `, code)).status).toBe(200);
  });

  test('is refused when wrong', async () => {
    expect(await verify(email, wrong(await requestCode(email)))).toMatchObject(
      CODE_INVALID,
    );
  });

  test('works for nobody but its own email', async () => {
    expect(await verify(newEmail(), await requestCode(email))).toMatchObject(
      CODE_INVALID,
    );
  });

  test('works once, even when sent twice at the same moment', async () => {
    const code = await requestCode(email);

    const replies = await times(2, () => verify(email, code));

    expect(replies.map(reply => reply.status).sort()).toEqual([200, 400]);
  });

  test.each([
    ['9 minutes 50 seconds', 200],
    ['10 minutes', 400],
  ])('that is %s old gets %i', async (age, status) => {
    const code = await requestCode(email);
    await sql(
      'UPDATE sign_in_codes SET expires_at = expires_at - $2::interval WHERE email = $1',
      [email, age],
    );

    expect((await verify(email, code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong guesses gets %i', async (guesses, status) => {
    const code = await requestCode(email);
    await times(guesses, () => verify(email, wrong(code)));

    expect((await verify(email, code)).status).toBe(status);
  });

  test('is compared with only five of thirty simultaneous guesses', async () => {
    const code = await requestCode(email);

    await times(30, () => verify(email, wrong(code)));

    expect(
      await sql('SELECT attempts FROM sign_in_codes WHERE email = $1', [email]),
    ).toEqual([{attempts: 5}]);
  });

  test('stops working when another is sent', async () => {
    const first = await requestCode(email);
    await requestCode(email);

    expect(await verify(email, first)).toMatchObject(CODE_INVALID);
  });

  test('is stored only as a hash', async () => {
    const code = await requestCode(email);

    const [{code_hash}] = await sql(
      'SELECT code_hash FROM sign_in_codes WHERE email = $1',
      [email],
    );

    expect(code_hash).toHaveLength(32);
    expect(code_hash.includes(code)).toBe(false);
  });
});

describe('asking for a code', () => {
  const ask = address => client().post('/auth/code', {email: address});

  test('is refused the sixth time in an hour', async () => {
    await times(5, () => ask(email));

    expect(await ask(email)).toMatchObject(refusal(429, 'rate_limited'));
  });

  test('is allowed again once the hour is over', async () => {
    await times(5, () => ask(email));
    await sql(
      'UPDATE sign_in_codes SET requests_reset_at = now() WHERE email = $1',
      [email],
    );

    expect((await ask(email)).status).toBe(200);
  });

  test('does not show whether the account exists', async () => {
    const known = await aPendingDriver();

    expect((await ask(known.email)).body).toEqual((await ask(email)).body);
  });

  test('gives an error worth retrying while mail is down', async () => {
    backend.inbox.down = true;

    expect(await ask(email)).toMatchObject(refusal(503, 'mail_unavailable'));
  });

  test('does not count tries made while mail was down', async () => {
    backend.inbox.down = true;
    await times(5, () => ask(email));
    backend.inbox.down = false;

    expect((await ask(email)).status).toBe(200);
  });
});

describe('a token', () => {
  const UNAUTHORIZED = refusal(401, 'unauthorized');
  const age = interval =>
    sql('UPDATE sessions SET last_used_at = last_used_at - $1::interval', [
      interval,
    ]);

  test('is required', async () => {
    expect(await client().get('/drivers/me')).toMatchObject(UNAUTHORIZED);
  });

  test('is stored only as a hash', async () => {
    const {token} = await anAccount();

    expect(JSON.stringify(await sql('SELECT * FROM sessions'))).not.toContain(
      token,
    );
  });

  test('expires 90 days after its last use', async () => {
    const driver = await aPendingDriver();
    await age('90 days');

    expect(await driver.get('/drivers/me')).toMatchObject(UNAUTHORIZED);
  });

  test('is renewed by use', async () => {
    const driver = await aPendingDriver();
    await age('89 days');
    await driver.get('/drivers/me');
    await age('89 days');

    expect((await driver.get('/drivers/me')).status).toBe(200);
  });

  test('is revoked by signing in on another phone', async () => {
    const driver = await aPendingDriver();
    await verify(driver.email, await requestCode(driver.email));

    expect(await driver.get('/drivers/me')).toMatchObject(UNAUTHORIZED);
  });

  test('is revoked by signing out', async () => {
    const driver = await aPendingDriver();
    await driver.post('/auth/sign-out');

    expect(await driver.get('/drivers/me')).toMatchObject(UNAUTHORIZED);
  });
});

test('signing out goes offline', async () => {
  const driver = await anOnlineDriver();

  await driver.post('/auth/sign-out');

  expect(await storedDriver(driver)).toMatchObject({online: false});
});
