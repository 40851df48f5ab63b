import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createStorage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

test('does not let a slow write land on top of a later one', async () => {
  let stored;
  createAsyncStorage.mockReturnValue({
    async setItem(_key, value) {
      await (value === 'online' && new Promise(setImmediate));
      stored = value;
    },
  });
  const storage = createStorage();

  await Promise.all([
    storage.set('shift', 'online'),
    storage.set('shift', 'offline'),
  ]);

  expect(stored).toBe('offline');
});

test('reports a failed write, and carries on', async () => {
  createAsyncStorage.mockReturnValue({
    setItem: jest.fn().mockRejectedValueOnce(new Error('Full')),
  });
  const storage = createStorage();

  const writes = await Promise.allSettled([
    storage.set('a', '1'),
    storage.set('b', '2'),
  ]);

  expect(writes.map(write => write.status)).toEqual(['rejected', 'fulfilled']);
});
