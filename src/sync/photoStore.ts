import { v4 as createUuid } from 'uuid';
import { toIsoString } from '../domain/calendar';
import type { Services } from '../services/types';
import type { DraftPhoto } from './drafts/draft';
import { runStorageOperation } from './storage/encryptedStorage';
import type { Work } from './workStore';

/** Returns the ids of the photos whose only copy is on this phone. */
export function listLocalPhotoIds({ items, drafts }: Work): string[] {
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

  deletePhoto(photoId: string): Promise<void> {
    return this.services.photoFiles.deletePath(this.getPath(photoId));
  }

  deleteAllPhotos(): Promise<void> {
    return this.services.photoFiles.deletePath(this.staffId);
  }

  private getPath(photoId: string): string {
    return `${this.staffId}/${photoId}.jpg`;
  }
}
