import {AppState, Linking} from 'react-native';
import {links, visibility} from './system';

test('a link that no app takes is reported, not thrown', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity'));

  expect(await links.open('tel:+493023125142')).toBe(false);
});

test.each([
  ['inactive', true],
  ['background', false],
])('the app state %s counts as in front: %s', (state, foreground) => {
  const listener = jest.fn();
  visibility.subscribe(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenLastCalledWith(foreground);
});
