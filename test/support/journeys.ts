import {backend} from './backend';
import {anApprovedDriver, storedPings} from './drivers';
import {client} from './http';
import {aJob} from './orders';
import {aPhone} from './phone';
import {draw, sees, tap, type, until} from './user';

export async function signIn(email) {
  await type('Email', email);
  await tap('Send code');
  await sees('Check your email');
  await type('6-digit code', backend.inbox.lastCodeFor(email));
  await tap('Sign in');
}

/** Signs the driver in on a new phone. The `driver` returned calls the server with that phone's token. */
export async function signedIn(account, phoneOptions = {}) {
  const phone = await aPhone(phoneOptions);
  phone.launch();
  await signIn(account.email);
  await until(() => expect(phone.disk.values.has('token')).toBe(true));
  return {
    phone,
    driver: {
      id: account.id,
      email: account.email,
      ...client(phone.disk.values.get('token')),
    },
  };
}

export async function atHome({driver = {}, ...phoneOptions} = {}) {
  const shift = await signedIn(await anApprovedDriver(driver), phoneOptions);
  await sees('Go online to see offers');
  return shift;
}

export async function online(options = {}) {
  const shift = await atHome(options);
  await tap('Online', 'switch');
  await tap('Dismiss');
  await until(async () =>
    expect(await storedPings(shift.driver)).not.toEqual([]),
  );
  await sees('No orders nearby yet');
  return shift;
}

/** Leaving the app and coming back makes it catch up with the server. */
export async function reopen(phone) {
  await phone.set({foreground: false});
  await phone.set({foreground: true});
}

export async function openJob({reference}) {
  await tap(new RegExp(`${reference} · `));
  await sees(`Job ${reference}`);
}

const STATUS_LABELS = {
  accepted: 'Accepted',
  at_pickup: 'At pickup',
  picked_up: 'Picked up',
};

/** Online, with Job Detail open on a job that has reached `status`. */
export async function onJob(
  status = 'accepted',
  {order = {}, ...options} = {},
) {
  const shift = await online(options);
  const job = await aJob(shift.driver, {status, ...order});
  await reopen(shift.phone);
  await tap('Jobs, 1');
  await sees(STATUS_LABELS[status]);
  await openJob(job);
  return {...shift, job};
}

export async function openSignature() {
  await tap('Already here');
  await tap('Collect signature');
}

export async function signAndConfirm() {
  await draw();
  await type('Receiver name', 'Mira Novak');
  await tap('Confirm');
}

/** From Job Detail of a picked-up job. */
export async function deliver({reference}) {
  await openSignature();
  await signAndConfirm();
  await sees(`Job ${reference} delivered`);
}

export async function signOut() {
  await tap('Profile');
  await tap('Sign out');
  await sees('Sign out?');
  await tap('Sign out');
  await sees('Send code');
}

export async function fillInOnboarding() {
  await type('Full name', 'Alex Moreau');
  await type('Phone', '030 23125 000');
  await tap('Car', 'radio');
  await type('Plate', 'b-mu 123');
  await type('Make and model', 'Renault Clio');
  await type('Capacity in kg', '300');
  await tap('Camera');
}
