import type {Point} from '@waybill/contract';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {Grants} from '@/shared/services';
import {world} from '../sharedWorld';

const DRIVE_STEPS = 12;
const DRIVE_STEP_MS = 250;

function destinationOf(link = ''): Point | undefined {
  const [, lat, lng] = /destination=([^,]+),([^&]+)/.exec(link) ?? [];
  return lat && lng ? {lat: Number(lat), lng: Number(lng)} : undefined;
}

function driveTo(to: Point, stepsLeft = DRIVE_STEPS): void {
  world.setState(({position: {lat, lng}}) => ({
    position: {
      lat: lat + (to.lat - lat) / stepsLeft,
      lng: lng + (to.lng - lng) / stepsLeft,
    },
  }));
  if (stepsLeft > 1) {
    setTimeout(() => driveTo(to, stepsLeft - 1), DRIVE_STEP_MS);
  }
}

/** As a driver would: off to Settings, and back to the app. */
function changeGrants(change: Partial<Grants>): void {
  const grants = {...world.getState().answers, ...change};
  world.setState({foreground: false, grants, answers: grants});
  world.setState({foreground: true});
}

function Toggle({
  label,
  on,
  onChange,
}: {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        checked={on}
        onChange={event => onChange(event.target.checked)}
      />
      {label}{' '}
    </label>
  );
}

export function Surroundings(): ReactElement {
  const {
    connected,
    hasGps,
    foreground,
    battery,
    answers,
    links,
    notifications,
  } = useStore(world);
  const destination = destinationOf(links[0]);
  const [notification] = notifications;

  return (
    <section aria-label="Phone">
      <h2>Phone</h2>
      <p>
        <Toggle
          label="Network"
          on={connected}
          onChange={on => world.setState({connected: on})}
        />
        <Toggle
          label="GPS"
          on={hasGps}
          onChange={on => world.setState({hasGps: on})}
        />
        <Toggle
          label="App in front"
          on={foreground}
          onChange={on => world.setState({foreground: on})}
        />
        <Toggle
          label="Low battery"
          on={battery.level === 0.1}
          onChange={on =>
            world.setState({battery: {level: on ? 0.1 : 0.8, pluggedIn: false}})
          }
        />
      </p>
      <p>
        <select
          aria-label="Location permission"
          value={answers.location}
          onChange={event =>
            changeGrants({location: event.target.value as Grants['location']})
          }>
          <option value="always">Location always</option>
          <option value="foreground">Location in the app</option>
          <option value="none">Location denied</option>
        </select>{' '}
        <Toggle
          label="Precise"
          on={answers.preciseLocation}
          onChange={on => changeGrants({preciseLocation: on})}
        />
        <Toggle
          label="Notifications"
          on={answers.notifications}
          onChange={on => changeGrants({notifications: on})}
        />
      </p>
      {links[0] && (
        <div className="row">
          <span>Opened {links[0]}</span>
          {destination && (
            <button onClick={() => driveTo(destination)}>Drive there</button>
          )}
        </div>
      )}
      {notification && (
        <div className="row">
          <span>Notification: {notification.title}</span>
          <button
            onClick={() =>
              world.setState({
                tappedNotification: notification,
                foreground: true,
              })
            }>
            Tap it
          </button>
        </div>
      )}
    </section>
  );
}
