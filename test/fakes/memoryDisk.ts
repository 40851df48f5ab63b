/** A `KeyValueStorage` that outlives the app, can fill up, and notes each key written. */
export function memoryDisk() {
  const values = new Map();
  const disk = {
    values,
    full: false,
    written: [],
    keys: async () => [...values.keys()],
    get: async key => values.get(key) ?? null,
    async set(key, value) {
      if (disk.full) {
        throw new Error('No space left on device');
      }
      disk.written.push(key);
      values.set(key, value);
    },
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
  return disk;
}
