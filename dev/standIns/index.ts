import type {
  NetworkStatus,
  Services,
  Sharing,
} from '../../src/services/types';
import { controls } from './controls';
import { camera, photoFiles, photoLibrary } from './photos';
import { keychain, storage } from './storage';

const network: NetworkStatus = {
  subscribe(listener) {
    const subscription = new AbortController();
    window.addEventListener('online', () => listener(true), subscription);
    window.addEventListener('offline', () => listener(false), subscription);
    return () => subscription.abort();
  },
};

const sharing: Sharing = {
  async shareFile(file) {
    controls.sharedFiles.push(file);
    Object.assign(document.createElement('a'), {
      href: `data:${file.mimeType};base64,${file.base64Content}`,
      download: file.fileName,
    }).click();
  },
  async deleteSharedFiles() {
    controls.sharedFiles.length = 0;
  },
};

/** The browser's stand-ins for the phone's services. */
export const standInServices: Services = {
  apiBaseUrl: `${location.origin}/api`,
  clock: { getTime: () => Date.now() },
  storage,
  keychain,
  deviceLock: {
    enroll: async () => {},
    unlock: async () => controls.unlockResult,
  },
  network,
  lifecycle: {
    subscribe(listener) {
      controls.lifecycleListeners.add(listener);
      return () => controls.lifecycleListeners.delete(listener);
    },
  },
  camera,
  photoLibrary,
  photoFiles,
  sharing,
  device: {
    name: 'Preview',
    locale: navigator.language,
    async openSystemSettings() {
      controls.openedSettingsCount += 1;
    },
    async dialPhoneNumber(phoneNumber) {
      controls.dialedNumbers.push(phoneNumber);
    },
  },
};
