import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createTurns} from '@/shared/lib/turns';
import type {KeyValueStorage} from '@/shared/services';

export function createStorage(): KeyValueStorage {
  const database = createAsyncStorage('waybill');
  const inTurn = createTurns();

  // The library runs calls side by side, so an older write could land on top of a newer one.
  return {
    keys: () => inTurn(() => database.getAllKeys()),
    get: key => inTurn(() => database.getItem(key)),
    set: (key, value) => inTurn(() => database.setItem(key, value)),
    removeMany: keys => inTurn(() => database.removeMany(keys)),
  };
}
