import * as Keychain from 'react-native-keychain';
import type {SearchKeyStore} from '../services/device';

const KEYCHAIN_SERVICE = 'dk.passiar.app.search';
const KEYCHAIN_USERNAME = 'searchKey';

export const searchKeyStore: SearchKeyStore = {
  async readKey() {
    const credentials = await Keychain.getGenericPassword({service: KEYCHAIN_SERVICE});
    return credentials === false ? null : credentials.password;
  },

  async writeKey(key) {
    const result = await Keychain.setGenericPassword(KEYCHAIN_USERNAME, key, {
      service: KEYCHAIN_SERVICE,
      accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      // The Android manifest has no biometric permission.
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error('The keychain did not store the search key');
    }
  },

  async deleteKey() {
    await Keychain.resetGenericPassword({service: KEYCHAIN_SERVICE});
  },
};
