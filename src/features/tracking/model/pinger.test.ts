import {DEPOT, northOf} from '../../../../test/support/places';
import {createPinger} from './pinger';

/** Plays a drive second by second. `speedAt` gives null for a second with no fix. */
function drive(
  situation,
  seconds,
  speedAt,
  {quietWhenParked = true, isAwake = () => true} = {},
) {
  let now = 0;
  let metres = 0;
  const pings = [];
  const pinger = createPinger({
    quietWhenParked,
    phoneTime: () => now,
    serverTime: () => now,
    situation: () => situation,
    send: ping =>
      pings.push({
        sent: now / 1000,
        recorded: Date.parse(ping.recordedAt) / 1000,
      }),
  });
  for (; now <= seconds * 1000; now += 1000) {
    const speedMps = speedAt(now / 1000);
    if (speedMps !== null) {
      metres += speedMps;
      pinger.onFix({
        ...northOf(DEPOT, metres),
        accuracyM: 5,
        speedMps,
        takenAt: now,
      });
    }
    if (isAwake(now / 1000)) {
      pinger.onTick();
    }
  }
  return pings;
}

const IDLE = {onJob: false, foreground: true};
const ON_JOB = {onJob: true, foreground: true};
const ON_JOB_IN_MAPS = {onJob: true, foreground: false};

test.each([
  ['with no job, at once and every 15 s however fast', IDLE, 30, [0, 15]],
  ['on a job, every 5 s when slow', ON_JOB, 1, [0, 5, 10, 15]],
  ['on a job, every 20 m when fast', ON_JOB, 7, [0, 3, 6, 9, 12, 15]],
  ['in the background, every 15 s when slow', ON_JOB_IN_MAPS, 1, [0, 15]],
  ['in the background, after 20 m', ON_JOB_IN_MAPS, 3, [0, 7, 14]],
  ['in the background, at most every 5 s', ON_JOB_IN_MAPS, 30, [0, 5, 10, 15]],
])('pings %s', (_rule, situation, speed, seconds) => {
  expect(drive(situation, 15, () => speed).map(ping => ping.sent)).toEqual(
    seconds,
  );
});

test('a parked phone that gives no more fixes keeps pinging as current', () => {
  const pings = drive(IDLE, 3600, second => (second === 0 ? 0 : null));

  expect(pings.at(-1)).toEqual({sent: 3600, recorded: 3600});
});

test('a phone that loses the GPS while moving repeats its last fix at its true age, for ten minutes', () => {
  const pings = drive(IDLE, 3600, second => (second === 0 ? 15 : null));

  expect(pings.at(-1)).toEqual({sent: 600, recorded: 0});
});

test.each([
  ['after the app has slept', {isAwake: second => second >= 300}],
  ['on a phone that would have given more', {quietWhenParked: false}],
])('a standing fix is not passed off as current %s', (_when, phone) => {
  const pings = drive(IDLE, 330, second => (second === 0 ? 0 : null), phone);

  expect(pings.at(-1)).toEqual({sent: 330, recorded: 0});
});
