import type {Page} from 'playwright-core';
import type {PreviewUser} from '../previewUser';
import {SAMPLE_DRIVER_EMAIL} from '../sample/seed';

/** Photographs the phone, or another page at the phone's size. */
export type Snap = (screen: string, page?: Page) => Promise<void>;

const APPLICANT = 'alex@example.com';

function toastGone(user: PreviewUser): Promise<void> {
  return user.phone.getByRole('status').waitFor({state: 'hidden'});
}

export async function tourApplying(
  user: PreviewUser,
  snap: Snap,
): Promise<void> {
  await user.sees('Send code');
  await snap('sign-in');
  const code = await user.requestCode(APPLICANT);
  await user.type('6-digit code', code.slice(0, 3));
  await snap('code');
  await user.type('6-digit code', code);
  await user.tap('Sign in');

  await user.tap('Submit for approval');
  await snap('onboarding-errors');
  await user.tap(/^Country/);
  await user.type('Search', 'united');
  await snap('countries');
  await user.tap('United Kingdom');
  await user.fillInOnboarding();
  await user.text('Library').scrollIntoViewIfNeeded();
  await snap('onboarding-vehicle');
  await user.tap('Submit for approval');
  await user.sees('Pending');
  await snap('pending');

  await user.decide(APPLICANT, 'Reject');
  await user.sees('Rejected');
  await snap('rejected');
  await user.decide(APPLICANT, 'Suspend');
  await user.sees('suspended');
  await snap('suspended');
  await user.tap('Profile');
  await user.tap('Delete account');
  await snap('delete-account');
  await user.tap('Delete');
}

export async function tourWorking(
  user: PreviewUser,
  snap: Snap,
): Promise<void> {
  await user.signIn(SAMPLE_DRIVER_EMAIL);
  await user.sees('Go online to see offers');
  await snap('home-offline');
  await user.tap('Online', 'switch');
  await snap('location-explained');
  await user.tap('Continue');
  await user.sees('No orders nearby yet');
  await snap('home-empty');
  await user.tap('Dismiss');

  await user.inPanel('Book a batch');
  await user.sees('×3 drops');
  await user.inPanel('Book one');
  await user.sees('€8.40');
  await snap('offers');
  await user.pullOfferRight();
  await snap('offer-swiped');
  await user.letGo();
  await user.sees('You took 3 orders');
  await user.tap('Accept');
  await user.tap('Jobs, 4');
  await toastGone(user);
  await snap('active-jobs');

  await user.tap('Open pickup batch');
  await user.tap(/Ada Kaya/, 'checkbox');
  await user.tap(/Lu Chen/, 'checkbox');
  await snap('pickup-batch');
  await user.tap('Picked up all');
  await user.tap('Other', 'radio');
  await snap('far-from-pickup');
  await user.tap('Back');
  await user.tap('Go back');

  await user.tap(/^Kastanienallee/);
  await snap('job');
  await user.tap('Navigate to pickup');
  await user.inPanel('Drive there');
  await user.sees('· 0 m');
  const tracking = await user.page.context().newPage();
  await tracking.goto(
    (await user.page
      .getByRole('link', {name: 'Track'})
      .first()
      .getAttribute('href')) ?? '',
  );
  await snap('tracking-page', tracking);
  await tracking.close();

  await user.page.getByLabel('Network').uncheck();
  await user.tap('Arrived at pickup');
  await user.tap('Picked up');
  await user.tap('Report problem');
  await user.tap('Receiver absent', 'radio');
  await snap('report-problem');
  await user.tap('Back');
  await user.tap('Already here');
  await user.tap('Collect signature');
  await user.type('Receiver name', 'Mira Novak');
  await user.drawSignature();
  await snap('signature');
  await user.tap('Confirm');
  await user.sees('delivered');
  await toastGone(user);
  await user.tap('Offline – 3 updates waiting');
  await snap('waiting-updates');
  await user.page.getByLabel('Network').check();
  await user.tap('Done');
  await user.tap('Go back');
}

export async function tourRecords(
  user: PreviewUser,
  snap: Snap,
): Promise<void> {
  await user.tap('History');
  await user.sees('This week');
  await snap('history');
  await user.text('Signed by Mira Novak').click();
  await snap('history-delivered');
  await user.tap('Go back');
  await user.text('Receiver absent').click();
  await snap('history-failed');
  await user.tap('Go back');
  await user.tap('Go back');

  await user.tap('Profile');
  await snap('profile');
  await user.tap(/^Car/);
  await snap('edit-vehicle');
  await user.tap('Go back');
  await user.tap('Sign out');
  await snap('sign-out');
  await user.tap('Back');
  await user.tap(/^Support/);
  await user.type('Subject', 'Pay day');
  await user.type('Message', 'When is this week paid out?');
  await snap('support');
  await user.tap('Send message');
  await snap('support-sent');
  await user.tap('Done');
  await user.tap('Go back');

  await user.page.getByLabel('Location permission').selectOption('foreground');
  await user.page.getByLabel('Low battery').check();
  await snap('home-warnings');
  await user.tap('Online', 'switch');
  await snap('offline-with-jobs');
}
