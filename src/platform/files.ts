import {
  DocumentDirectoryPath,
  mkdir,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type {Files} from '@/shared/services';

// Under Documents, which the system never clears.
const FOLDER = `${DocumentDirectoryPath}/signatures`;

async function folder(): Promise<string> {
  await mkdir(FOLDER);
  return FOLDER;
}

export const files: Files = {
  names: async () => readdir(await folder()),
  writeBase64: async (name, base64) =>
    writeFile(`${await folder()}/${name}`, base64, 'base64'),
  readBase64: name => readFile(`${FOLDER}/${name}`, 'base64'),
  remove: name => unlink(`${FOLDER}/${name}`),
};
