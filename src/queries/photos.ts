import { useQuery } from '@tanstack/react-query';
import { getBase64 } from '../api/responses';
import type { DraftPhoto } from '../sync/drafts/draft';
import { listResourceItems } from '../sync/outbox/item';
import { retryFailedPhotos } from '../sync/outbox/recovery';
import { useOutboxItems } from './outbox';
import { useAccount } from './session';

/** A data URI is large, so it leaves memory soon after its screen closes. */
const IMAGE_GC_TIME_MS = 60_000;

export type UploadState = 'pending' | 'uploaded' | 'failed';

/** An element of `Draft.photos` or of `VisitRecord.photos`. */
type PhotoReference = Pick<DraftPhoto, 'id' | 'isNew'>;

interface PhotoActions {
  /** Copies a camera or library image to private storage. Add the result to `Draft.photos`. */
  importPhoto(sourceUri: string): Promise<DraftPhoto>;
  /** Gives a failed photo another 5 attempts. */
  retryPhoto(photoId: string): Promise<void>;
}

export function useUploadState({ id, isNew }: PhotoReference): UploadState {
  const upload = listResourceItems(useOutboxItems(), id).find(
    item => item.kind === 'uploadPhoto',
  );
  if (upload?.needsAttention) {
    return 'failed';
  }
  return upload || isNew ? 'pending' : 'uploaded';
}

/** Returns the local file until the photo is uploaded, then a data URI, which no image cache stores. */
export function usePhotoUri(
  photo: PhotoReference,
  size: 'thumbnail' | 'full',
): { uri: string | undefined; error: Error | null; refetch(): unknown } {
  const { api, photoStore } = useAccount();
  const { id } = photo;
  const source = useUploadState(photo) === 'uploaded' ? size : 'file';
  const { data, error, refetch } = useQuery<string>({
    queryKey: ['photo', id, source],
    queryFn: () =>
      source === 'file'
        ? photoStore.getDisplayUri(id)
        : getBase64(
            api.GET('/photos/{id}', {
              params: { path: { id }, query: { size } },
              parseAs: 'blob',
            }),
          ).then(base64 => `data:image/jpeg;base64,${base64}`),
    placeholderData: (previousUri, previousQuery) =>
      previousQuery?.queryKey[1] === id ? previousUri : undefined,
    // An image never changes, but one that is missing must load after a reconnect.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: IMAGE_GC_TIME_MS,
  });
  return { uri: data, error, refetch };
}

export function usePhotoActions(): PhotoActions {
  const { photoStore, workStore } = useAccount();
  return {
    importPhoto: sourceUri => photoStore.importPhoto(sourceUri),
    async retryPhoto(photoId) {
      await workStore.updateItems(items => retryFailedPhotos(items, photoId));
    },
  };
}
