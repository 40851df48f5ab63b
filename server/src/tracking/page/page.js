// Served as it is, so its types are comments. `npm run typecheck` checks them.

/** @typedef {import('@waybill/contract').Feed} Feed */
/** @typedef {{headline: string, explanation: string, step?: number}} Stage */

const STALE_SECONDS = 120;
const RECONNECT_MS = 3000;

/** @type {Stage} */
const BOOKED = {
  step: 0,
  headline: 'Finding a driver',
  explanation: 'This page updates by itself.',
};

/**
 * An order that has ended has no step: the page shows only its outcome.
 * @type {Record<Feed['status'], Stage>}
 */
const STAGES = {
  open: BOOKED,
  offered: BOOKED,
  accepted: {
    step: 1,
    headline: 'A driver is heading to the pickup',
    explanation: 'They will collect your parcel next.',
  },
  at_pickup: {
    step: 2,
    headline: 'The driver is at the pickup',
    explanation: 'Your parcel is being loaded.',
  },
  picked_up: {
    step: 3,
    headline: 'Your parcel is on its way',
    explanation:
      'The driver may have other stops first, and will ask for a signature.',
  },
  delivered: {
    headline: 'Delivered',
    explanation: 'Your parcel was handed over and signed for.',
  },
  failed: {
    headline: 'Not delivered',
    explanation: 'The delivery failed. Please contact the sender.',
  },
  cancelled: {
    headline: 'Cancelled',
    explanation: 'This delivery was cancelled.',
  },
};

/** @type {Stage} */
const UNKNOWN_LINK = {
  headline: 'We cannot find this delivery',
  explanation: 'Check that you opened the whole link.',
};

/** When the shown position was recorded, on this browser's own clock. */
let recordedAt = 0;

/** @param {string} id */
function element(id) {
  return /** @type {HTMLElement} */ (document.getElementById(id));
}

/**
 * @param {number} value
 * @param {string} unit
 */
function withUnit(value, unit) {
  return value.toLocaleString(undefined, {
    style: 'unit',
    unit,
    maximumFractionDigits: 1,
  });
}

/** @param {Stage} stage */
function showStage({headline, explanation, step}) {
  element('reconnecting').hidden = true;
  element('headline').textContent = headline;
  element('explanation').textContent = explanation;
  element('progress').hidden = step === undefined;
  document.querySelectorAll('li').forEach((item, index) => {
    item.classList.toggle('done', index < (step ?? 0));
    item.ariaCurrent = index === step ? 'step' : null;
  });
}

function showFreshness() {
  const seconds = Math.round((Date.now() - recordedAt) / 1000);
  const relative = new Intl.RelativeTimeFormat('en');
  const age =
    seconds < 60
      ? relative.format(-seconds, 'second')
      : relative.format(-Math.floor(seconds / 60), 'minute');
  const line = element('freshness');
  line.textContent = `Position updated ${seconds < 5 ? 'just now' : age}`;
  line.classList.toggle('stale', seconds > STALE_SECONDS);
}

/** @param {Feed} feed */
function showDriver({status, position, nextStop}) {
  element('driver').hidden = !position;
  if (!position || !nextStop) {
    element('map-link').removeAttribute('href');
    return;
  }
  const {kind, distanceM, etaSeconds} = nextStop;
  element('approach').hidden = status === 'at_pickup';
  element('distance-label').textContent =
    kind === 'pickup' ? 'To the pickup' : 'To you';
  element('distance').textContent =
    distanceM < 995
      ? withUnit(Math.round(distanceM / 10) * 10, 'meter')
      : withUnit(distanceM / 1000, 'kilometer');
  element('eta').textContent = withUnit(
    Math.max(1, Math.round(etaSeconds / 60)),
    'minute',
  );
  element('map-link').setAttribute(
    'href',
    `https://www.google.com/maps/search/?api=1&query=${position.lat},${position.lng}`,
  );
  recordedAt = Date.now() - position.ageSeconds * 1000;
  showFreshness();
}

function follow() {
  const events = new EventSource(`${location.pathname}/events`);

  events.onmessage = ({data}) => {
    /** @type {Feed} */
    const feed = JSON.parse(data);
    const stage = STAGES[feed.status];
    showStage(stage);
    showDriver(feed);
    if (stage.step === undefined) {
      events.close();
    }
  };

  // EventSource gives up for good on a 503, and does not tell it from a 404.
  events.onerror = async () => {
    events.close();
    const reply = await fetch(`${location.pathname}/feed`).catch(() => null);
    if (reply?.status === 404) {
      showStage(UNKNOWN_LINK);
    } else {
      element('reconnecting').hidden = false;
      setTimeout(follow, RECONNECT_MS);
    }
  };
}

follow();
setInterval(showFreshness, 1000);
