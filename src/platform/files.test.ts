import {writeFile} from '@dr.pogodin/react-native-fs';
import {files} from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));

test('writes a signature as bytes under Documents, which is never cleared', async () => {
  await files.writeBase64('1.png', 'UE5H');

  expect(writeFile).toHaveBeenCalledWith(
    '/Documents/signatures/1.png',
    'UE5H',
    'base64',
  );
});
