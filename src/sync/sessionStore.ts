import type { Services } from '../services/types';
import { runStorageOperation } from './storage/encryptedStorage';

const TOKEN_NAME = 'sessionToken';
const MARKER_KEY = 'session';

/** Kept in app storage, which a reinstall empties. The iOS keychain outlives one. */
export interface SessionMarker {
  /** Unknown until the server has answered `/me` for the token. */
  staffId?: string;
  /** The account was deactivated, and the user has not yet confirmed erasing its data. */
  isDeactivated?: boolean;
}

export interface StoredSession extends SessionMarker {
  token?: string;
}

export function saveSessionMarker(
  { storage }: Services,
  marker: SessionMarker,
): Promise<void> {
  return runStorageOperation('save session marker', () =>
    storage.setItem(MARKER_KEY, JSON.stringify(marker)),
  );
}

/** Stores `token`, so that the next start resumes its session. */
export function saveSessionToken(
  services: Services,
  token: string,
): Promise<void> {
  return runStorageOperation('save session token', async () => {
    // In this order, a kill never pairs a token with another person's staff id or a later install.
    await services.keychain.deleteSecret(TOKEN_NAME);
    await saveSessionMarker(services, {});
    await services.keychain.setSecret(TOKEN_NAME, token);
  });
}

export function deleteSessionToken({ keychain }: Services): Promise<void> {
  return runStorageOperation('delete session token', () =>
    keychain.deleteSecret(TOKEN_NAME),
  );
}

export function clearSession(services: Services): Promise<void> {
  return runStorageOperation('clear session', async () => {
    await deleteSessionToken(services);
    await services.storage.removeMany([MARKER_KEY]);
  });
}

export function loadSession(services: Services): Promise<StoredSession> {
  return runStorageOperation('load session', async () => {
    const marker = await services.storage.getItem(MARKER_KEY);
    if (marker === null) {
      await deleteSessionToken(services);
      return {};
    }
    const token = await services.keychain.getSecret(TOKEN_NAME);
    return {
      ...(JSON.parse(marker) as SessionMarker),
      token: token ?? undefined,
    };
  });
}
