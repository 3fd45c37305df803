import type { ReactElement } from 'react';
import type { VisitRecord } from '../../api/schema.generated';
import { PhotoStrip } from './PhotoStrip';

/** A record's photos, read-only. Renders nothing when it has none. */
export function PhotoGallery({
  record,
}: {
  record: Pick<VisitRecord, 'photos'>;
}): ReactElement | null {
  return record.photos.length > 0 ? (
    <PhotoStrip photos={record.photos} />
  ) : null;
}
