import { StorageError } from '../../api/errors';
import type { KeyValueStorage, Services } from '../../services/types';
import { Cipher, generateSecretKey } from './cipher';

/** Decrypts a stored value when called. Throws a `StorageError` when it is damaged. */
export type LazyValue = () => unknown;

const getNamespace = (staffId: string): string => `staff/${staffId}/`;
const getSecretName = (staffId: string): string => `storageKey.${staffId}`;

/** Runs `task`, and rejects with a `StorageError` that names `operation` when it fails. */
export async function runStorageOperation<Result>(
  operation: string,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    return await task();
  } catch (cause) {
    throw new StorageError(operation, cause);
  }
}

async function listKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/** One staff member's values, each encrypted under that person's keychain key. */
export class EncryptedStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly namespace: string,
    private readonly cipher: Cipher,
  ) {}

  /** Returns the values whose names start with `prefix`, by name. */
  readValues(prefix: string): Promise<Map<string, LazyValue>> {
    return runStorageOperation(`read prefix=${prefix}`, async () => {
      const keys = await listKeys(this.storage, this.namespace + prefix);
      const values = new Map<string, LazyValue>();
      for (const [key, encrypted] of Object.entries(
        await this.storage.getMany(keys),
      )) {
        const name = key.slice(this.namespace.length);
        values.set(name, () => this.decryptValue(name, encrypted ?? ''));
      }
      return values;
    });
  }

  writeValue(name: string, value: unknown): Promise<void> {
    return runStorageOperation(`write name=${name}`, () =>
      this.storage.setItem(
        this.namespace + name,
        this.cipher.encryptValue(name, value),
      ),
    );
  }

  removeValues(names: string[]): Promise<void> {
    return runStorageOperation(`remove count=${names.length}`, () =>
      this.storage.removeMany(names.map(name => this.namespace + name)),
    );
  }

  private decryptValue(name: string, encrypted: string): unknown {
    try {
      return this.cipher.decryptValue(name, encrypted);
    } catch (cause) {
      throw new StorageError(`decrypt name=${name}`, cause);
    }
  }
}

export function openEncryptedStorage(
  { keychain, storage }: Services,
  staffId: string,
): Promise<EncryptedStorage> {
  return runStorageOperation(`open staffId=${staffId}`, async () => {
    let secretKey = await keychain.getSecret(getSecretName(staffId));
    if (secretKey === null) {
      secretKey = generateSecretKey();
      await keychain.setSecret(getSecretName(staffId), secretKey);
    }
    const cipher = new Cipher(secretKey);
    return new EncryptedStorage(storage, getNamespace(staffId), cipher);
  });
}

/** Erases the values, photo files and key of `staffId`, and nobody else's. */
export function eraseStaffData(
  { keychain, storage, photoFiles }: Services,
  staffId: string,
): Promise<void> {
  return runStorageOperation(`erase staffId=${staffId}`, async () => {
    await storage.removeMany(await listKeys(storage, getNamespace(staffId)));
    await photoFiles.deletePath(staffId);
    await keychain.deleteSecret(getSecretName(staffId));
  });
}
