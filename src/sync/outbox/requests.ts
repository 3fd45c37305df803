import type { ApiClient } from '../../api/client';
import { ApiError } from '../../api/errors';
import { getData } from '../../api/responses';
import type { Photo, Visit, VisitRecord } from '../../api/schema.generated';
import type { PhotoStore } from '../photoStore';
import { UNSAVED_VERSION, type OutboxItem, type PhotoItem } from './item';

/** What the server stored for an item. */
export type WriteResult =
  | { type: 'visits'; visits: Visit[] }
  | { type: 'record'; record: VisitRecord; visit: Visit }
  | { type: 'photo'; item: PhotoItem; photo: Photo | undefined };

async function sendPhotoItem(
  api: ApiClient,
  photoStore: PhotoStore,
  item: PhotoItem,
): Promise<Photo | undefined> {
  const { id, caption, takenAt } = item.photo;
  const header = { 'Idempotency-Key': item.id };
  const params = { header, path: { id } };
  switch (item.kind) {
    case 'uploadPhoto': {
      const form = new FormData();
      form.append('id', id);
      form.append('caption', caption);
      form.append('takenAt', takenAt);
      form.append('image', await photoStore.createUploadPart(id));
      return getData(
        api.POST('/records/{id}/photos', {
          params: { header, path: { id: item.recordId } },
          // The generated type describes the parts; the serializer supplies them.
          body: { image: '' },
          bodySerializer: () => form,
        }),
      );
    }
    case 'captionPhoto':
      return getData(api.PUT('/photos/{id}', { params, body: { caption } }));
    case 'removePhoto':
      await api.DELETE('/photos/{id}', { params }).catch(error => {
        // A photo that was never uploaded, or is already removed, needs no removal.
        if (!(error instanceof ApiError && error.status === 404)) {
          throw error;
        }
      });
      return undefined;
  }
}

export async function sendItem(
  api: ApiClient,
  photoStore: PhotoStore,
  item: OutboxItem,
): Promise<WriteResult> {
  const header = { 'Idempotency-Key': item.id };
  switch (item.kind) {
    case 'createVisit': {
      const { items } = await getData(
        api.POST('/visits', { params: { header }, body: item.body }),
      );
      return { type: 'visits', visits: items };
    }
    case 'updateVisit': {
      const visit = await getData(
        api.PUT('/visits/{id}', {
          params: { header, path: { id: item.visit.id } },
          body: { ...item.body, version: item.baseVersion },
        }),
      );
      return { type: 'visits', visits: [visit] };
    }
    case 'saveRecord': {
      const record = await getData(
        item.baseVersion === UNSAVED_VERSION
          ? api.POST('/records', { params: { header }, body: item.body })
          : api.PUT('/records/{id}', {
              params: { header, path: { id: item.record.id } },
              body: { ...item.body, version: item.baseVersion },
            }),
      );
      return { type: 'record', record, visit: item.visit };
    }
    default: {
      const photo = await sendPhotoItem(api, photoStore, item);
      return { type: 'photo', item, photo };
    }
  }
}

/** Returns the version that the server gave the item's own visit or record. */
export function getWriteResultVersion(result: WriteResult): number | undefined {
  switch (result.type) {
    case 'visits':
      return result.visits[0]?.version;
    case 'record':
      return result.record.version;
    case 'photo':
      return undefined;
  }
}
