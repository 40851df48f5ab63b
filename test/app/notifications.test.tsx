import {randomUUID} from 'node:crypto';
import {createScriptedPushChannel} from '../../dev/preview/standIns/scriptedPushChannel';
import {setUpBackend} from '../support/backend';
import {atHome, onJob, online} from '../support/journeys';
import {anOffer, setOrderStatus} from '../support/orders';
import {sees, tap, until} from '../support/user';

setUpBackend();

const notificationAbout = (topic, phone) =>
  until(() => {
    const shown = phone
      .world()
      .notifications.find(each => each.topic === topic);
    expect(shown).toBeDefined();
    return shown;
  });

test('an order alerts once, however many rounds it runs', async () => {
  const orderIds = [randomUUID()];
  const pushChannel = createScriptedPushChannel([
    {afterMs: 0, event: {type: 'offer', orderIds}},
    {afterMs: 100, event: {type: 'offer_repeated', orderIds}},
    {afterMs: 2500, event: {type: 'approved'}},
  ]);

  const {phone} = await atHome({foreground: false, services: {pushChannel}});

  await until(() =>
    expect(phone.world().notifications).toMatchObject([
      {topic: 'account'},
      {topic: 'offers'},
    ]),
  );
});

test('a later round alerts a driver who came into range with the screen off', async () => {
  const pushChannel = createScriptedPushChannel([
    {afterMs: 0, event: {type: 'offer_repeated', orderIds: [randomUUID()]}},
  ]);

  const {phone} = await atHome({foreground: false, services: {pushChannel}});

  expect(await notificationAbout('offers', phone)).toMatchObject({
    title: 'New order nearby',
  });
});

test("tapping an offer's notification returns to Home", async () => {
  const {phone} = await online();
  await tap('Profile');
  await anOffer();

  await phone.set({
    tappedNotification: await notificationAbout('offers', phone),
  });

  await sees('Nordhafen Depot');
});

test("tapping a cancellation's notification opens Active Jobs from a cold start", async () => {
  const {phone, job} = await onJob();
  await setOrderStatus(job, 'cancelled');
  const tappedNotification = await notificationAbout('jobs', phone);
  await phone.kill();
  await phone.set({tappedNotification});

  phone.launch();

  await sees('Active jobs');
});
