import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../types';
import { camera } from './camera';
import { photoFiles, sharing } from './files';
import { deviceLock, keychain } from './keychain';
import { photoLibrary } from './photoLibrary';
import { device, lifecycle, network } from './system';

export function createNativeServices(apiBaseUrl: string): Services {
  return {
    apiBaseUrl,
    clock: { getTime: Date.now },
    storage: createAsyncStorage('yubisaki'),
    keychain,
    deviceLock,
    network,
    lifecycle,
    camera,
    photoLibrary,
    photoFiles,
    sharing,
    device,
  };
}
