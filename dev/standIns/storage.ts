import * as database from 'idb-keyval';
import type { Keychain, KeyValueStorage } from '../../src/services/types';
import { controls } from './controls';

const store = database.createStore('storage', 'values');

function throwIfFailureEnabled(isFailureEnabled: boolean): void {
  if (isFailureEnabled) {
    throw new Error('simulated storage failure');
  }
}

export const storage: KeyValueStorage = {
  async getItem(key) {
    throwIfFailureEnabled(controls.failsStorageReads);
    return (await database.get<string>(key, store)) ?? null;
  },
  async getMany(keys) {
    throwIfFailureEnabled(controls.failsStorageReads);
    const values = await database.getMany<string | undefined>(keys, store);
    return Object.fromEntries(
      keys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  async getAllKeys() {
    throwIfFailureEnabled(controls.failsStorageReads);
    return database.keys<string>(store);
  },
  async setItem(key, value) {
    throwIfFailureEnabled(controls.failsStorageWrites);
    await database.set(key, value, store);
  },
  async removeMany(keys) {
    throwIfFailureEnabled(controls.failsStorageWrites);
    await database.delMany(keys, store);
  },
};

export const keychain: Keychain = {
  getSecret: async name => localStorage.getItem(name),
  setSecret: async (name, value) => localStorage.setItem(name, value),
  deleteSecret: async name => localStorage.removeItem(name),
};
