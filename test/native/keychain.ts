// An in-memory react-native-keychain.
import type * as Library from 'react-native-keychain';

export const ACCESSIBLE = {WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly'};
export const STORAGE_TYPE = {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' as Library.STORAGE_TYPE};

export const keychainItems = new Map<string, Library.UserCredentials & Library.SetOptions>();

export const setGenericPassword: typeof Library.setGenericPassword = async (
  username,
  password,
  options,
) => {
  const item = {service: '', storage: STORAGE_TYPE.AES_GCM_NO_AUTH, ...options, username, password};
  keychainItems.set(item.service, item);
  return {service: item.service, storage: item.storage};
};

export const getGenericPassword: typeof Library.getGenericPassword = async options =>
  keychainItems.get(options?.service ?? '') ?? false;

export const resetGenericPassword: typeof Library.resetGenericPassword = async options => {
  keychainItems.delete(options?.service ?? '');
  return true;
};
