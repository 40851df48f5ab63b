import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {ignore} from '@/shared/lib/ignore';
import type {TokenStore} from '@/shared/services';

const service = 'com.waybill.driver.token';

export const tokenStore: TokenStore = {
  async read() {
    const saved = await getGenericPassword({service}).catch(ignore);
    return saved ? saved.password : null;
  },

  async save(token) {
    // Readable while the phone is locked, and never copied to another one.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword('driver', token, {service, accessible}))) {
      throw new Error('The keychain did not take the token');
    }
  },

  async clear() {
    await resetGenericPassword({service});
  },
};
