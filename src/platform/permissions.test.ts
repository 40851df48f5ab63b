import {Platform} from 'react-native';
import * as system from 'react-native-permissions';
import {permissions} from './permissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const short = permission => permission.split('.').at(-1);

/** Returns the prompts, in the order that they are shown. */
function aPhone(os, version, granted) {
  const prompts = [];
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  system.check.mockImplementation(async permission =>
    granted.test(permission) ? 'granted' : 'denied',
  );
  system.request.mockImplementation(async permission =>
    prompts.push(short(permission)),
  );
  system.requestMultiple.mockImplementation(async together =>
    prompts.push(together.map(short).join('+')),
  );
  system.requestNotifications.mockImplementation(async () =>
    prompts.push('notifications'),
  );
  return prompts;
}

test.each([
  [
    'android',
    34,
    /./,
    [
      'ACCESS_FINE_LOCATION+ACCESS_COARSE_LOCATION',
      'ACCESS_BACKGROUND_LOCATION',
      'notifications',
    ],
  ],
  [
    'ios',
    '18.0',
    /./,
    ['LOCATION_WHEN_IN_USE', 'LOCATION_ALWAYS', 'notifications'],
  ],
  ['ios', '18.0', /nothing/, ['LOCATION_WHEN_IN_USE', 'notifications']],
])(
  'prompts in the order that %s %s needs, when granted %s',
  async (os, version, granted, expected) => {
    const prompts = aPhone(os, version, granted);

    await permissions.request();

    expect(prompts).toEqual(expected);
  },
);

test.each([
  ['android', 34, /COARSE/, {location: 'foreground', preciseLocation: false}],
  ['android', 34, /LOCATION/, {location: 'always', preciseLocation: true}],
  ['android', 28, /FINE|COARSE/, {location: 'always'}],
  ['ios', '18.0', /WHEN_IN_USE/, {location: 'foreground'}],
  ['ios', '18.0', /nothing/, {location: 'none'}],
])(
  'reads %s %s with %s granted as %j',
  async (os, version, granted, grants) => {
    aPhone(os, version, granted);

    expect(await permissions.check()).toMatchObject(grants);
  },
);
