import {useMutation, useQuery} from '@tanstack/react-query';
import type {PropsWithChildren, ReactElement} from 'react';
import {world} from '../sharedWorld';
import {fetchPanelState, sendPanelAction} from './panelApi';

const DECISIONS = {
  Approve: 'approved',
  Reject: 'rejected',
  Suspend: 'suspended',
} as const;

/** The mail above its children, and the operator's desk below them. */
export function BackOffice({children}: PropsWithChildren): ReactElement | null {
  const {data: state, refetch} = useQuery({
    queryKey: ['panel'],
    queryFn: fetchPanelState,
    refetchInterval: 1000,
  });
  const {mutate: act, data: refusal} = useMutation({
    mutationFn: sendPanelAction,
    onSuccess: () => refetch(),
  });
  if (!state) {
    return null;
  }
  const book = (count: number) =>
    act({type: 'book', near: world.getState().position, count});

  return (
    <>
      <section aria-label="Mail">
        <h2>Mail</h2>
        {state.mails.length === 0 && (
          <p>
            Sign in as a driver listed below, or with any other email to sign
            up.
          </p>
        )}
        {state.mails.map(({to, text}, index) => (
          <p key={index}>
            To {to}: <b>{text.split('\n')[0]}</b>
          </p>
        ))}
      </section>
      {children}
      <section aria-label="Operator">
        <h2>Operator</h2>
        {refusal && <p role="alert">{refusal}</p>}
        {state.drivers.map(driver => (
          <div
            key={driver.id}
            role="group"
            aria-label={driver.email}
            className="row">
            <span>
              {driver.email}, {driver.status}
            </span>
            {Object.entries(DECISIONS).map(([label, status]) => (
              <button
                key={label}
                disabled={driver.status === status}
                onClick={() =>
                  act({type: 'decide', driverId: driver.id, status})
                }>
                {label}
              </button>
            ))}
          </div>
        ))}
        <div className="row">
          <label>
            <input
              type="checkbox"
              defaultChecked={state.sampleOrders}
              onChange={event =>
                act({type: 'sampleOrders', on: event.target.checked})
              }
            />
            Keep orders coming
          </label>
          <button onClick={() => book(1)}>Book one</button>
          <button onClick={() => book(3)}>Book a batch</button>
        </div>
        {state.orders.map(({reference, status, tracking_token}) => (
          <div key={reference} className="row">
            <span>
              {reference}, {status}
            </span>
            <a href={`${state.apiUrl}/track/${tracking_token}`} target="_blank">
              Track
            </a>
            <button onClick={() => act({type: 'cancel', reference})}>
              Cancel
            </button>
          </div>
        ))}
      </section>
    </>
  );
}
