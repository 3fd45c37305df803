import type { EncryptedStorage } from './encryptedStorage';

/** The new value of each name; null removes it. */
export type Changes = Record<string, object | null>;

export const JOURNAL_NAME = 'journal';

/**
 * Makes a change to several storage keys atomic. The change is first stored as one value, and is
 * applied again after a kill or a failed write.
 */
export class Journal {
  private unappliedChanges: Changes | undefined;

  constructor(private readonly storage: EncryptedStorage) {}

  /** Finishes an interrupted commit. Call it before reading. */
  async recoverChanges(): Promise<void> {
    const values = await this.storage.readValues(JOURNAL_NAME);
    this.unappliedChanges = values.get(JOURNAL_NAME)?.() as Changes | undefined;
    await this.applyJournal();
  }

  /** Resolves once `changes` are durable. After a rejection, none of them is stored. */
  async commitChanges(changes: Changes): Promise<void> {
    await this.applyJournal();
    if (Object.keys(changes).length <= 1) {
      await this.applyChanges(changes);
      return;
    }
    await this.storage.writeValue(JOURNAL_NAME, changes);
    this.unappliedChanges = changes;
    // The commit is durable. If applying it fails, the next commit repeats that and reports the error.
    await this.applyJournal().catch(() => undefined);
  }

  private async applyJournal(): Promise<void> {
    if (this.unappliedChanges) {
      await this.applyChanges(this.unappliedChanges);
      await this.storage.removeValues([JOURNAL_NAME]);
      this.unappliedChanges = undefined;
    }
  }

  private async applyChanges(changes: Changes): Promise<void> {
    for (const [name, value] of Object.entries(changes)) {
      await (value
        ? this.storage.writeValue(name, value)
        : this.storage.removeValues([name]));
    }
  }
}
