import type {KeyValueStorage, Services} from '@/shared/services';
import {scopedStorage} from '@/shared/storage/scoped';

/** The keychain, the storage and the files, each in its own corner of one disk. */
export function createStorageStandIns(
  disk: KeyValueStorage,
): Pick<Services, 'tokenStore' | 'storage' | 'files'> {
  const files = scopedStorage(disk, 'file:');
  return {
    storage: scopedStorage(disk, 'storage:'),
    tokenStore: {
      read: () => disk.get('token'),
      save: token => disk.set('token', token),
      clear: () => disk.removeMany(['token']),
    },
    files: {
      names: files.keys,
      writeBase64: files.set,
      readBase64: async name =>
        (await files.get(name)) ?? Promise.reject(new Error(`No file ${name}`)),
      remove: name => files.removeMany([name]),
    },
  };
}
