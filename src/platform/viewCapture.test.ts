import {PixelRatio, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {viewCapture} from './viewCapture';

jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

test.each([
  ['ios', {width: 200, height: 300}],
  ['android', {width: 600, height: 900}],
])(
  'asks %s for 600 by 900 pixels in its own units, with no temporary file',
  async (os, size) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    await viewCapture.capturePng({}, {width: 600, height: 900});

    expect(captureRef.mock.lastCall[1]).toEqual({
      ...size,
      format: 'png',
      result: 'base64',
    });
  },
);
