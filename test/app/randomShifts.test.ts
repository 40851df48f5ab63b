import fc from 'fast-check';
import {applyStep} from '@/entities/job/model/applyStep';
import {createApi} from '@/shared/api/api';
import {createQueue} from '@/shared/queue/queue';
import {openShelf} from '@/shared/queue/shelf';
import {createTransport} from '@/shared/queue/transport';
import {writableWhile} from '@/shared/storage/scoped';
import {createStorageStandIns} from '../../dev/preview/standIns/storageStandIns';
import {memoryDisk} from '../fakes/memoryDisk';
import {setUpBackend} from '../support/backend';
import {anOnlineDriver} from '../support/drivers';
import {eventually} from '../support/eventually';
import {PNG_BASE64} from '../support/images';
import {
  answerWith,
  captivePortal,
  dropRequest,
  loseReply,
  pass,
  startNetwork,
} from '../support/network';
import {accept, offeredOrders, signaturesOf, stepsOf} from '../support/orders';
import {DEPOT} from '../support/places';

setUpBackend();

const SHIFTS = Number(process.env.SHIFTS ?? 25);

const FAULTS = {
  pass,
  dropRequest,
  loseReply,
  captivePortal,
  serverError: answerWith(500, 'internal'),
  overloaded: answerWith(503, 'unavailable'),
};
const DELIVERY = ['at_pickup', 'picked_up', 'delivered'];
const DETAILS = {
  delivered: {receiverName: 'Mira Novak'},
  failed: {reason: 'damaged'},
};

const shifts = fc.record({
  plans: fc.array(
    fc.constantFrom(
      DELIVERY,
      DELIVERY,
      ['failed'],
      ['at_pickup', 'picked_up', 'failed'],
    ),
    {minLength: 1, maxLength: 5},
  ),
  faults: fc.array(fc.constantFrom(...Object.keys(FAULTS)), {
    maxLength: 30,
    size: 'max',
  }),
  moves: fc.array(
    fc.record({
      whichJob: fc.nat(4),
      then: fc.constantFrom(
        'carryOn',
        'letItSend',
        'restart',
        'killMidSave',
        'toggleNetwork',
      ),
    }),
    {minLength: 15, maxLength: 15},
  ),
});

/** The app's own queue and HTTP client. Killing it ends its writes, but not its requests in flight. */
async function launchQueue(phone) {
  let writesLeft = Infinity;
  const {storage, files} = createStorageStandIns(
    writableWhile(() => writesLeft-- > 0, phone.disk),
  );
  const clock = {now: Date.now, observe() {}};
  const queue = createQueue({
    shelf: await openShelf(storage, files),
    transport: createTransport(
      createApi({
        services: {apiUrl: phone.apiUrl, phoneTime: Date.now},
        clock,
        token: phone.token,
      }),
    ),
    now: clock.now,
    isConnected: () => phone.connected,
    onStepAnswered: async () => {},
    onPingsAnswered() {},
  });
  queue.flush();
  return {
    ...queue,
    dieAfterWrites: count => (writesLeft = count),
    restart() {
      writesLeft = 0;
      queue.close();
      return launchQueue(phone);
    },
  };
}

/** Plays every planned step, noting on each job those that the queue confirmed. */
async function play(phone, jobs, moves) {
  let queue = await launchQueue(phone);
  for (const {whichJob, then} of moves) {
    const unfinished = jobs.filter(
      ({plan, confirmed}) => confirmed.length < plan.length,
    );
    const held = unfinished[whichJob % unfinished.length];
    if (!held) {
      break;
    }
    const status = held.plan[held.confirmed.length];
    const report = {
      status,
      at: new Date().toISOString(),
      position: DEPOT,
      ...DETAILS[status],
    };
    const takeStep = () =>
      queue.addStep(
        {job: held.confirmed.reduce(applyStep, held.job), report},
        status === 'delivered' ? PNG_BASE64 : undefined,
      );

    if (then === 'killMidSave') {
      queue.dieAfterWrites(1);
      await takeStep().catch(() => {});
      queue = await queue.restart();
      // Whether or not that step was saved, the driver never saw it confirmed, and takes it again.
    }
    await takeStep();
    held.confirmed.push(report);

    if (then === 'restart') {
      queue = await queue.restart();
    } else if (then === 'toggleNetwork') {
      phone.connected = !phone.connected;
    } else if (then === 'letItSend') {
      await drain(phone, queue);
    }
  }
  await drain(phone, queue);
  queue.close();
}

function drain(phone, queue) {
  phone.connected = true;
  return eventually(() => {
    queue.flushNow();
    expect(queue.store.getState().steps).toEqual([]);
  });
}

test(
  `every confirmed step of ${SHIFTS} random shifts arrives exactly once and in order`,
  () =>
    fc.assert(
      fc.asyncProperty(shifts, async ({plans, faults, moves}) => {
        const driver = await anOnlineDriver();
        const {accepted} = (
          await accept(driver, ...(await offeredOrders(plans.length)))
        ).body;
        await driver.patch('/drivers/me', {online: false});
        const jobs = accepted.map((job, index) => ({
          job,
          plan: plans[index],
          confirmed: [],
        }));
        const network = await startNetwork();
        faults.forEach(fault => network.on(/./, FAULTS[fault], 1));

        await play(
          {
            disk: memoryDisk(),
            apiUrl: network.url,
            token: driver.token,
            connected: true,
          },
          jobs,
          moves,
        ).finally(network.close);

        for (const {job, plan, confirmed} of jobs) {
          expect(confirmed).toHaveLength(plan.length);
          expect(await stepsOf(job)).toMatchObject(
            confirmed.map(({status, at}) => ({to_status: status, at})),
          );
          expect(await signaturesOf(job)).toHaveLength(
            plan === DELIVERY ? 1 : 0,
          );
        }
      }),
      {seed: 20270107, numRuns: SHIFTS},
    ),
  SHIFTS * 5000,
);
