import type {Files, KeyValueStorage} from '@/shared/services';

function namesUnder(prefix: string, names: string[]): string[] {
  return names
    .filter(name => name.startsWith(prefix))
    .map(name => name.slice(prefix.length));
}

/** The part of the storage under one prefix. It cannot see the rest. */
export function scopedStorage(
  storage: KeyValueStorage,
  prefix: string,
): KeyValueStorage {
  return {
    keys: async () => namesUnder(prefix, await storage.keys()),
    get: key => storage.get(prefix + key),
    set: (key, value) => storage.set(prefix + key, value),
    removeMany: keys => storage.removeMany(keys.map(key => prefix + key)),
  };
}

export function scopedFiles(files: Files, prefix: string): Files {
  return {
    names: async () => namesUnder(prefix, await files.names()),
    writeBase64: (name, base64) => files.writeBase64(prefix + name, base64),
    readBase64: name => files.readBase64(prefix + name),
    remove: name => files.remove(prefix + name),
  };
}

/** Refuses writes once `isOpen` turns false, so that a late reply cannot touch what the next sign-in now owns. */
export function writableWhile(
  isOpen: () => boolean,
  storage: KeyValueStorage,
): KeyValueStorage {
  const refuse = () => Promise.reject(new Error('The storage is closed'));
  return {
    ...storage,
    set: (key, value) => (isOpen() ? storage.set(key, value) : refuse()),
    removeMany: keys => (isOpen() ? storage.removeMany(keys) : refuse()),
  };
}
