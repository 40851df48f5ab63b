import {stat} from '@dr.pogodin/react-native-fs';
import {launchCamera} from 'react-native-image-picker';
import {photoPicker} from './photoPicker';

jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({stat: jest.fn()}));

const PICKED = {assets: [{uri: 'file:///photo'}]};

function pickWhen(response, size = 1000) {
  launchCamera.mockResolvedValue(response);
  stat.mockResolvedValue({size});
  return photoPicker.pick('camera');
}

test('asks for a resize, which is what turns HEIC into JPEG', async () => {
  await pickWhen(PICKED);

  expect(launchCamera.mock.lastCall[0]).toMatchObject({
    maxWidth: 1600,
    maxHeight: 1600,
    quality: 0.8,
  });
});

test('gives the file part a type, which Android needs', async () => {
  const form = {append: jest.fn()};

  (await pickWhen(PICKED)).photo.appendTo(form, 'licencePhoto');

  expect(form.append).toHaveBeenCalledWith('licencePhoto', {
    uri: 'file:///photo',
    type: 'image/jpeg',
    name: 'licence.jpg',
  });
});

test.each([
  ['cancelled', {didCancel: true}, 0],
  ['denied', {errorCode: 'permission'}, 0],
  ['failed', {errorCode: 'camera_unavailable'}, 0],
  ['tooLarge', PICKED, 11e6],
])('reports %s', async (outcome, response, size) => {
  expect(await pickWhen(response, size)).toEqual({outcome});
});
