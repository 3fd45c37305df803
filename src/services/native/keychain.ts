import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { DeviceLock, Keychain } from '../types';

const ACCOUNT_NAME = 'yubisaki';

export const keychain: Keychain = {
  async getSecret(service) {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async setSecret(service, value) {
    const result = await setGenericPassword(ACCOUNT_NAME, value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`keychain write failed: service=${service}`);
    }
  },
  async deleteSecret(service) {
    await resetGenericPassword({ service });
  },
};

const LOCK_ITEM = {
  service: 'deviceLock',
  accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
};

/** Errors after which another attempt cannot succeed. */
const PERMANENT_ERROR_CODES: unknown[] = [
  ERROR_CODE.PASSCODE_NOT_SET,
  ERROR_CODE.AUTH_INVALIDATED,
  ERROR_CODE.BIOMETRIC_NOT_ENROLLED,
  ERROR_CODE.BIOMETRIC_UNAVAILABLE,
];

export const deviceLock: DeviceLock = {
  async enroll() {
    await resetGenericPassword(LOCK_ITEM);
    if (await isPasscodeAuthAvailable()) {
      await setGenericPassword(ACCOUNT_NAME, 'enrolled', {
        ...LOCK_ITEM,
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        // On Android, RSA prompts on read only; AES-GCM would prompt on this write too.
        storage: STORAGE_TYPE.RSA,
      });
    }
  },
  async unlock(title) {
    try {
      const credentials = await getGenericPassword({
        ...LOCK_ITEM,
        authenticationPrompt: { title },
      });
      return credentials ? 'unlocked' : 'unavailable';
    } catch (error) {
      const isPermanent = PERMANENT_ERROR_CODES.includes(
        (error as { code?: string }).code,
      );
      return isPermanent ? 'unavailable' : 'refused';
    }
  },
};
