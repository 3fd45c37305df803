import { createApiClient, type ApiClient } from '../api/client';
import { isSessionRejection, type ApiError } from '../api/errors';
import { getData } from '../api/responses';
import type { Profile } from '../api/schema.generated';
import type { Services } from '../services/types';
import { openAccount, type Account } from './account';
import { readStoredCache } from './cache/cache';
import { Observable } from './observable';
import { countUnsentWork, type UnsentWork } from './outbox/summary';
import {
  clearSession,
  deleteSessionToken,
  loadSession,
  saveSessionMarker,
  saveSessionToken,
  type StoredSession,
} from './sessionStore';
import {
  eraseStaffData,
  openEncryptedStorage,
} from './storage/encryptedStorage';
import { TaskQueue } from './taskQueue';
import { listUnreadableNames, loadWorkStore, type Work } from './workStore';

export type SessionState =
  | { status: 'loading' }
  /** `isExpired`: the session ended without a sign-out, so any unsent work waits for the next sign-in. */
  | { status: 'signedOut'; isExpired: boolean }
  /** The token is valid but belongs to no agency. `api` carries it, for accepting an invitation. */
  | { status: 'unknownAccount'; api: ApiClient }
  | { status: 'signedIn'; account: Account }
  /** `unsentWork` is kept until the user confirms with `signOut`. */
  | { status: 'deactivated'; unsentWork: UnsentWork }
  /** Storage is unreadable, or a first sign-in could not load the profile. `refreshProfile` tries again. */
  | { status: 'failed'; error: Error };

/** Owns the token and the signed-in account. Its transitions run one at a time. */
export class Session {
  readonly state = new Observable<SessionState>({ status: 'loading' });
  private readonly queue = new TaskQueue();
  private stored: StoredSession = {};
  /** Outlives an expired session, so that its last autosave lands before the storage is reopened. */
  private account: Account | undefined;

  constructor(private readonly services: Services) {}

  /** Resumes the stored session, or reloads the profile, as after accepting an invitation. */
  readonly refreshProfile = (): Promise<void> =>
    this.runTransition(async () => {
      const state = this.state.getValue();
      if (state.status !== 'signedIn') {
        return this.resumeSession();
      }
      state.account.refresher.reportChange({ type: 'staff' });
      return state;
    });

  /** Resolves once `state` shows the result. */
  readonly signIn = (token: string): Promise<void> =>
    this.runTransition(async () => {
      await saveSessionToken(this.services, token);
      return this.resumeSession();
    });

  /** Erases this person's cache, drafts, outbox and photo files. Works offline. */
  readonly signOut = (): Promise<void> =>
    this.runTransition(async () => {
      const { staffId } = this.stored;
      this.revokeToken();
      await this.closeAccount();
      if (staffId) {
        await this.account?.cache.clear();
        await eraseStaffData(this.services, staffId);
      }
      await this.services.sharing.deleteSharedFiles();
      await clearSession(this.services);
      this.stored = {};
      return { status: 'signedOut', isExpired: false };
    });

  /** Shows Sign-in and clears the cache. Drafts and the outbox resume when the same person signs in. */
  readonly expireSession = (): Promise<void> =>
    this.runTransition(() => {
      this.revokeToken();
      return this.endSession();
    });

  /** After an `UnreadableWorkError`, erases this person's values that do not decrypt, and resumes with the rest. Works offline. */
  readonly eraseUnreadableWork = (): Promise<void> =>
    this.runTransition(async () => {
      const { staffId } = this.stored;
      if (staffId) {
        const storage = await openEncryptedStorage(this.services, staffId);
        await storage.removeValues(await listUnreadableNames(storage));
      }
      return this.resumeSession();
    });

  /** Ends background work, as when the app's root unmounts. `refreshProfile` starts it again. */
  stop(): Promise<void> {
    return this.runTransition(async () => {
      await this.closeAccount();
      await this.account?.cache.waitUntilWritten();
      return { status: 'loading' };
    });
  }

  private runTransition(
    getNextState: () => Promise<SessionState>,
  ): Promise<void> {
    return this.queue.runTask(async () => {
      try {
        this.state.setValue(await getNextState());
      } catch (error) {
        this.account?.stop();
        this.state.setValue({ status: 'failed', error: error as Error });
      }
    });
  }

  private async resumeSession(): Promise<SessionState> {
    await this.closeAccount();
    this.stored = await loadSession(this.services);
    const { token, isDeactivated } = this.stored;
    if (isDeactivated) {
      return this.deactivateSession();
    }
    if (!token) {
      return { status: 'signedOut', isExpired: false };
    }
    try {
      return { status: 'signedIn', account: await this.startAccount(token) };
    } catch (error) {
      if (isSessionRejection(error)) {
        return this.handleRejection(error);
      }
      throw error;
    }
  }

  private async startAccount(token: string): Promise<Account> {
    const { services } = this;
    const loadProfile = (): Promise<Profile> =>
      getData(this.createApi().GET('/me'));
    let { staffId } = this.stored;
    let profile;
    if (!staffId) {
      profile = await loadProfile();
      staffId = profile.id;
      await saveSessionMarker(services, { staffId });
      this.stored = { token, staffId };
    }
    const account: Account = await openAccount({
      services,
      staffId,
      token,
      onRejected: error =>
        this.runTransition(async () => {
          const state = this.state.getValue();
          const isCurrent = 'account' in state && state.account === account;
          return isCurrent ? this.handleRejection(error) : state;
        }),
    });
    this.account = account;
    const { cache, queries } = account;
    if (profile || !cache.readData(queries.profile)) {
      profile ??= await loadProfile();
      cache.queryClient.setQueryData(queries.profile.queryKey, profile);
    }
    account.start();
    return account;
  }

  private async handleRejection({ body }: ApiError): Promise<SessionState> {
    if (body.code === 'deactivated') {
      return this.deactivateSession();
    }
    return body.code === 'unknown_account' && !this.stored.staffId
      ? { status: 'unknownAccount', api: this.createApi() }
      : this.endSession();
  }

  private async endSession(): Promise<SessionState> {
    await this.clearCache();
    await clearSession(this.services);
    this.stored = {};
    return { status: 'signedOut', isExpired: true };
  }

  private async deactivateSession(): Promise<SessionState> {
    const { staffId } = this.stored;
    await saveSessionMarker(this.services, { staffId, isDeactivated: true });
    await deleteSessionToken(this.services);
    this.stored = { staffId, isDeactivated: true };
    await this.clearCache();
    const work = staffId
      ? await this.loadWork(staffId)
      : { items: [], drafts: [] };
    return { status: 'deactivated', unsentWork: countUnsentWork(work) };
  }

  /** An open store is not loaded a second time, since an editor may still be writing to it. */
  private async loadWork(staffId: string): Promise<Work> {
    const workStore =
      this.account?.queries.staffId === staffId
        ? this.account.workStore
        : await loadWorkStore(
            await openEncryptedStorage(this.services, staffId),
          );
    return workStore.work.getValue();
  }

  private async clearCache(): Promise<void> {
    this.account?.stop();
    await this.account?.cache.clear();
    if (this.stored.staffId) {
      const storage = await openEncryptedStorage(
        this.services,
        this.stored.staffId,
      );
      await storage.removeValues([...(await readStoredCache(storage)).keys()]);
    }
  }

  private async closeAccount(): Promise<void> {
    this.account?.stop();
    await this.account?.workStore.close();
  }

  /** Offline this fails, and the session stays in the device list until it is revoked there or expires. */
  private revokeToken(): void {
    if (this.stored.token) {
      this.createApi()
        .POST('/auth/sign-out')
        .catch(() => undefined);
    }
  }

  private createApi(): ApiClient {
    const { token } = this.stored;
    return createApiClient({ baseUrl: this.services.apiBaseUrl, token });
  }
}
