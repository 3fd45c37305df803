import { v4 as createUuid } from 'uuid';
import type { StorageError } from '../api/errors';
import { toIsoString } from '../domain/calendar';
import type { Services, Unsubscribe } from '../services/types';
import type { DraftPhoto } from './drafts/draft';
import { runStorageOperation } from './storage/encryptedStorage';
import type { Work, WorkStore } from './workStore';

/** Returns the ids of the photos whose only copy is on this phone. */
function listLocalPhotoIds({ items, drafts }: Work): string[] {
  return [
    ...items.flatMap(item => (item.kind === 'uploadPhoto' ? [item.photo] : [])),
    ...drafts.flatMap(draft => draft.photos.filter(photo => photo.isNew)),
  ].map(photo => photo.id);
}

/** One staff member's photo files, in a directory named by the staff id. */
export class PhotoStore {
  constructor(
    private readonly services: Services,
    private readonly staffId: string,
  ) {}

  /** Copies a camera or library image to private storage. Add the result to `Draft.photos`. */
  async importPhoto(sourceUri: string): Promise<DraftPhoto> {
    const { clock, photoFiles } = this.services;
    const id = createUuid();
    await runStorageOperation(`import photo id=${id}`, () =>
      photoFiles.importPhoto(sourceUri, this.getPath(id)),
    );
    const takenAt = toIsoString(clock.getTime());
    return { id, caption: '', takenAt, isNew: true };
  }

  getDisplayUri(photoId: string): Promise<string> {
    return this.services.photoFiles.getDisplayUri(this.getPath(photoId));
  }

  createUploadPart(photoId: string): Promise<Blob> {
    return this.services.photoFiles.createUploadPart(this.getPath(photoId));
  }

  /** Deletes each photo file as soon as local work stops referring to it. */
  watchWork(
    { work }: WorkStore,
    onError: (error: StorageError) => void,
  ): Unsubscribe {
    const deletePath = (path: string): Promise<void> =>
      runStorageOperation(`delete path=${path}`, () =>
        this.services.photoFiles.deletePath(path),
      ).catch(onError);
    let previousIds = listLocalPhotoIds(work.getValue());
    if (previousIds.length === 0) {
      // A kill between an import and the next autosave leaves a file that nothing refers to.
      void deletePath(this.staffId);
    }
    return work.subscribe(value => {
      const photoIds = listLocalPhotoIds(value);
      previousIds
        .filter(id => !photoIds.includes(id))
        .forEach(id => deletePath(this.getPath(id)));
      previousIds = photoIds;
    });
  }

  private getPath(photoId: string): string {
    return `${this.staffId}/${photoId}.jpg`;
  }
}
