import {getPowerState} from 'react-native-device-info';
import {battery} from './battery';

jest.mock('react-native-device-info', () => ({getPowerState: jest.fn()}));

test.each([
  [
    {batteryLevel: -1, batteryState: 'unknown'},
    {level: null, pluggedIn: false},
  ],
  [
    {batteryLevel: 1, batteryState: 'full'},
    {level: 1, pluggedIn: true},
  ],
  [
    {batteryLevel: 0.1, batteryState: 'unplugged'},
    {level: 0.1, pluggedIn: false},
  ],
])('reads %j as %j', async (powerState, expected) => {
  getPowerState.mockResolvedValue(powerState);

  expect(await new Promise(resolve => battery.subscribe(resolve)())).toEqual(
    expected,
  );
});
