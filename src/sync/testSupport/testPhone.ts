import type { Visit } from '../../api/schema.generated';
import type { RecordContent } from '../../domain/recordContent';
import type {
  KeyValueStorage,
  LifecycleState,
  Services,
} from '../../services/types';
import type { Account } from '../account';
import type { Draft } from '../drafts/draft';
import { Observable } from '../observable';
import { Session } from '../session';

interface AppProcess {
  session: Session;
  isKilled: boolean;
}

/** A phone in memory. Its storage, keychain and photo files outlive the app's process. */
export class TestPhone {
  readonly values = new Map<string, string>();
  readonly secrets = new Map<string, string>();
  readonly photoPaths = new Set<string>();
  readonly isConnected = new Observable(true);
  readonly lifecycleState = new Observable<LifecycleState>('active');
  failsReads = false;
  /** Storage writes fail once this many more have succeeded. */
  remainingWriteCount = Infinity;
  private process: AppProcess | undefined;

  constructor(
    private readonly apiBaseUrl: string,
    private readonly photoContent: Blob = new Blob(['jpeg']),
  ) {}

  get session(): Session {
    return this.process!.session;
  }

  get account(): Account {
    const state = this.session.state.getValue();
    if (state.status !== 'signedIn') {
      throw new Error(`not signed in: status=${state.status}`, {
        cause: state,
      });
    }
    return state.account;
  }

  get work() {
    return this.account.workStore.work.getValue();
  }

  /** Kills the running app, if any, and starts it again; signs in when `token` is given. */
  async startApp(token?: string): Promise<void> {
    this.killApp();
    this.remainingWriteCount = Infinity;
    const process: AppProcess = {
      session: new Session(this.createServices(() => process.isKilled)),
      isKilled: false,
    };
    this.process = process;
    await (token ? this.session.signIn(token) : this.session.refreshProfile());
  }

  /** From this moment the process can change nothing on the phone. Its requests in flight continue. */
  killApp(): void {
    if (this.process) {
      this.process.isKilled = true;
      void this.process.session.stop();
    }
  }

  /** Opens the editor of `visit` on the cached records, and applies `content`. */
  async editRecord(
    visit: Visit,
    content: Partial<RecordContent> = {},
  ): Promise<Draft> {
    const { cache, queries, recordWriter } = this.account;
    const { draft } = await recordWriter.openDraft(
      { visit },
      cache.readData(queries.getRecentRecordsQuery(visit.patientId)) ?? [],
    );
    return { ...draft, content: { ...draft.content, ...content } };
  }

  async addPhoto(draft: Draft): Promise<Draft> {
    const photo = await this.account.photoStore.importPhoto('file:///capture');
    return { ...draft, photos: [...draft.photos, photo] };
  }

  createServices(isKilled: () => boolean = () => false): Services {
    const { secrets, photoPaths } = this;
    const change = async (apply: () => unknown): Promise<void> => {
      if (isKilled()) {
        throw new Error('the process was killed');
      }
      apply();
    };
    const rejectUse = () => Promise.reject(new Error('no such hardware'));
    return {
      apiBaseUrl: this.apiBaseUrl,
      clock: { getTime: () => Date.now() },
      storage: this.createStorage(change),
      keychain: {
        getSecret: async name => secrets.get(name) ?? null,
        setSecret: (name, value) => change(() => secrets.set(name, value)),
        deleteSecret: name => change(() => secrets.delete(name)),
      },
      network: this.isConnected,
      lifecycle: this.lifecycleState,
      photoFiles: {
        importPhoto: (_, path) => change(() => photoPaths.add(path)),
        getDisplayUri: async path => `file:///${path}`,
        createUploadPart: async path => {
          if (!photoPaths.has(path)) {
            throw new Error(`photo file not found: path=${path}`);
          }
          return this.photoContent;
        },
        deletePath: path =>
          change(() =>
            [...photoPaths]
              .filter(other => `${other}/`.startsWith(`${path}/`))
              .forEach(other => photoPaths.delete(other)),
          ),
      },
      sharing: { shareFile: rejectUse, deleteSharedFiles: async () => {} },
      deviceLock: { enroll: rejectUse, unlock: rejectUse },
      camera: { requestPermission: rejectUse, Viewfinder: () => null },
      photoLibrary: { pickImages: rejectUse },
      device: {
        name: 'Test phone',
        locale: 'ja-JP',
        openSystemSettings: rejectUse,
        dialPhoneNumber: rejectUse,
      },
    };
  }

  private createStorage(
    change: (apply: () => unknown) => Promise<void>,
  ): KeyValueStorage {
    const { values } = this;
    const read = async <Result>(getResult: () => Result): Promise<Result> => {
      if (this.failsReads) {
        throw new Error('simulated read failure');
      }
      return getResult();
    };
    const write = (apply: () => unknown) =>
      change(() => {
        if (this.remainingWriteCount <= 0) {
          throw new Error('simulated write failure');
        }
        this.remainingWriteCount -= 1;
        apply();
      });
    const getValue = (key: string) => values.get(key) ?? null;
    return {
      getItem: key => read(() => getValue(key)),
      getMany: keys =>
        read(() => Object.fromEntries(keys.map(key => [key, getValue(key)]))),
      getAllKeys: () => read(() => [...values.keys()]),
      setItem: (key, value) => write(() => values.set(key, value)),
      removeMany: keys => write(() => keys.forEach(key => values.delete(key))),
    };
  }
}
