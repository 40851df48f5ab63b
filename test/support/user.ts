import {
  act,
  configure,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

configure({asyncUtilTimeout: 15_000});

export const until = check => waitFor(check, {interval: 20});
export const sees = text =>
  until(() => expect(screen.queryAllByText(text)).not.toHaveLength(0));
export const seesNo = text =>
  until(() => expect(screen.queryAllByText(text).length).toBe(0));

/** The last match, which is the one in a sheet when a sheet is open. */
export const control = (name, role = 'button') =>
  screen.getAllByRole(role, {name}).at(-1);

export function enabled(name, role = 'button') {
  return until(() => {
    expect(control(name, role)).toBeEnabled();
    return control(name, role);
  });
}

export async function tap(name, role = 'button') {
  fireEvent.press(await enabled(name, role));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function swipe(order, translationX) {
  const gesture = await until(() =>
    getByGestureTestId(`swipe-${order.pickup_point_id}`),
  );
  await act(async () =>
    fireGestureHandler(gesture, [
      {translationX: 0},
      {translationX},
      {state: State.END, translationX},
    ]),
  );
}

export async function draw(pointCount = 20) {
  fireEvent(await screen.findByLabelText('Signing area'), 'layout', {
    nativeEvent: {layout: {width: 358, height: 480}},
  });
  const points = Array.from({length: pointCount}, (_point, index) => ({
    x: 10 + (index % 300),
    y: 100 + (index % 2) * 40,
  }));
  await act(async () => fireGestureHandler(getByGestureTestId('pen'), points));
}
