import { StorageError } from '../api/errors';
import { getDraftKey, type Draft } from './drafts/draft';
import { Observable } from './observable';
import {
  getBaseVersion,
  getResourceId,
  listResourceItems,
  type OutboxItem,
} from './outbox/item';
import type { EncryptedStorage, LazyValue } from './storage/encryptedStorage';
import { Journal, JOURNAL_NAME, type Changes } from './storage/journal';
import { TaskQueue } from './taskQueue';

const ITEM_PREFIX = 'outbox/';
const DRAFT_PREFIX = 'draft/';

/** Everything that exists only on this phone. */
export interface Work {
  /** Oldest first. */
  items: OutboxItem[];
  drafts: Draft[];
}

function indexByName({ items, drafts }: Work): Map<string, object> {
  return new Map<string, object>([
    ...items.map(item => [ITEM_PREFIX + item.id, item] as const),
    ...drafts.map(draft => [DRAFT_PREFIX + getDraftKey(draft), draft] as const),
  ]);
}

function listChanges(previous: Work, next: Work): Changes {
  const previousValues = indexByName(previous);
  const changes: Changes = {};
  for (const [name, value] of indexByName(next)) {
    if (previousValues.get(name) !== value) {
      changes[name] = value;
    }
    previousValues.delete(name);
  }
  for (const name of previousValues.keys()) {
    changes[name] = null;
  }
  return changes;
}

/** Holds the outbox and the drafts. An update is atomic, and is visible only once it is on disk. */
export class WorkStore {
  readonly work: Observable<Work>;
  private readonly queue = new TaskQueue();
  /** The version that this phone's own write produced, by `<resource id>/<base version>`. */
  private readonly successorVersions = new Map<string, number>();
  private isClosed = false;

  constructor(
    private readonly journal: Journal,
    initialWork: Work,
  ) {
    this.work = new Observable(initialWork);
  }

  updateWork(update: (work: Work) => Work): Promise<Work> {
    return this.queue.runTask(async () => {
      if (this.isClosed) {
        throw new StorageError('update work', 'the store is closed');
      }
      const previous = this.work.getValue();
      const next = update(previous);
      await this.journal.commitChanges(listChanges(previous, next));
      this.work.setValue(next);
      return next;
    });
  }

  updateItems(update: (items: OutboxItem[]) => OutboxItem[]): Promise<Work> {
    return this.updateWork(work => ({ ...work, items: update(work.items) }));
  }

  /** Removes a sent item, and bases the next item and the draft of its resource on `version`. */
  async completeItem(
    sentItem: OutboxItem,
    version: number | undefined,
  ): Promise<void> {
    const resourceId = getResourceId(sentItem);
    const baseVersion = getBaseVersion(sentItem);
    await this.updateWork(({ items, drafts }) => {
      const remainingItems = items.filter(({ id }) => id !== sentItem.id);
      if (version === undefined) {
        return { items: remainingItems, drafts };
      }
      this.successorVersions.set(`${resourceId}/${baseVersion}`, version);
      const [nextItem] = listResourceItems(remainingItems, resourceId);
      return {
        items: remainingItems.map(item =>
          item === nextItem ? { ...item, baseVersion: version } : item,
        ),
        drafts: drafts.map(draft =>
          draft.recordId === resourceId && draft.baseVersion === baseVersion
            ? { ...draft, baseVersion: version }
            : draft,
        ),
      };
    });
  }

  /** Advances `baseVersion` past this phone's own writes, which a screen opened earlier has not seen. */
  advanceVersion(resourceId: string, baseVersion: number): number {
    const version = this.successorVersions.get(`${resourceId}/${baseVersion}`);
    return version !== undefined && version > baseVersion
      ? this.advanceVersion(resourceId, version)
      : baseVersion;
  }

  /** Finishes the updates already requested, and rejects later ones. */
  close(): Promise<void> {
    return this.queue.runTask(async () => {
      this.isClosed = true;
    });
  }
}

/** Stored drafts or outbox items do not decrypt, so no retry can load them. */
export class UnreadableWorkError extends StorageError {
  readonly draftCount: number;
  /** An unreadable journal counts as one item. */
  readonly itemCount: number;

  constructor(names: string[], cause: unknown) {
    super(`decrypt work count=${names.length}`, cause);
    this.name = 'UnreadableWorkError';
    this.draftCount = names.filter(name =>
      name.startsWith(DRAFT_PREFIX),
    ).length;
    this.itemCount = names.length - this.draftCount;
  }
}

function isReadable(decrypt: LazyValue): boolean {
  try {
    decrypt();
    return true;
  } catch {
    return false;
  }
}

/** Returns the names of the stored drafts, outbox items and journal that do not decrypt. */
export async function listUnreadableNames(
  storage: EncryptedStorage,
): Promise<string[]> {
  const valueMaps = await Promise.all(
    [JOURNAL_NAME, ITEM_PREFIX, DRAFT_PREFIX].map(prefix =>
      storage.readValues(prefix),
    ),
  );
  return valueMaps
    .flatMap(values => [...values])
    .filter(([, decrypt]) => !isReadable(decrypt))
    .map(([name]) => name);
}

async function readWorkStore(storage: EncryptedStorage): Promise<WorkStore> {
  const journal = new Journal(storage);
  await journal.recoverChanges();

  async function readAll<Value>(prefix: string): Promise<Value[]> {
    const values = await storage.readValues(prefix);
    return [...values.values()].map(decrypt => decrypt() as Value);
  }

  const items = await readAll<OutboxItem>(ITEM_PREFIX);
  return new WorkStore(journal, {
    items: items.sort((first, second) => first.sequence - second.sequence),
    drafts: await readAll<Draft>(DRAFT_PREFIX),
  });
}

/**
 * Rejects with an `UnreadableWorkError` when a value does not decrypt, and with a `StorageError`
 * when the storage fails. Neither is ever an empty outbox.
 */
export async function loadWorkStore(
  storage: EncryptedStorage,
): Promise<WorkStore> {
  try {
    return await readWorkStore(storage);
  } catch (error) {
    const names = await listUnreadableNames(storage);
    throw names.length > 0 ? new UnreadableWorkError(names, error) : error;
  }
}
