import {setUpBackend} from '../support/backend';
import {anOnlineDriver} from '../support/drivers';
import {PNG_BASE64} from '../support/images';
import {aJob, stepNamesOf, untilStatus} from '../support/orders';
import {aPhone} from '../support/phone';

setUpBackend();

// What version 1.0 leaves on a phone. Never edit this: when the format changes,
// migrate it, and add the new version's beside it.
function diskOfVersion1({email, token}, jobId) {
  const job = `{"id":"${jobId}","weightKg":6.5,"size":"m","requiredVehicle":"bike","payoutAmount":"8.40","currency":"EUR","reference":"7K4-Q2M","status":"at_pickup","pickupPoint":{"lat":52.5383,"lng":13.365,"id":"0b0e7a52-5d0c-4a53-9f0a-3c1d2e4f5a6b","name":"Depot","address":"Sellerstraße 16"},"dropAddress":"Kastanienallee 24","dropLat":52.538,"dropLng":13.4095,"receiverName":"Mira Novak","receiverPhone":"+493023125142","notes":null,"acceptedAt":"2027-01-07T10:00:00.000Z","finishedAt":null,"signedBy":null,"failure":null}`;
  return {
    token,
    'storage:signed-in-email': email,
    [`storage:${email}/queue/1`]: `{"id":"1","attempts":2,"createdAt":1799316300000,"kind":"status","payload":{"job":${job},"report":{"at":"2027-01-07T10:05:00.000Z","status":"picked_up"}},"setAside":false}`,
    [`storage:${email}/queue/2`]: `{"id":"2","attempts":0,"createdAt":1799317200000,"kind":"signature","payload":{"job":${job},"report":{"at":"2027-01-07T10:20:00.000Z","position":{"lat":52.538,"lng":13.4095},"receiverName":"Mira Novak","status":"delivered"}},"setAside":false}`,
    [`file:${email}~2.png`]: PNG_BASE64,
  };
}

test('a delivery that version 1.0 left in the queue is sent', async () => {
  const driver = await anOnlineDriver();
  const job = await aJob(driver, {status: 'at_pickup'});
  const phone = await aPhone();
  Object.entries(diskOfVersion1(driver, job.id)).forEach(([key, value]) =>
    phone.disk.values.set(key, value),
  );

  phone.launch();

  await untilStatus(job, 'delivered');
  expect(await stepNamesOf(job)).toEqual([
    'at_pickup',
    'picked_up',
    'delivered',
  ]);
});
