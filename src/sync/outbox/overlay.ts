/** Lays pending writes over server data, so that a refetch never hides one. */
import type {
  Photo,
  Visit,
  VisitRecord,
  VisitStatus,
} from '../../api/schema.generated';
import { toEpochMs } from '../../domain/calendar';
import {
  getBaseVersion,
  isPhotoItem,
  isRecordItem,
  isVisitItem,
  type OutboxItem,
  type PhotoItem,
} from './item';

/** Replaces the element that has `element.id`, or appends `element`. */
export function upsertById<Element extends { id: string }>(
  elements: Element[],
  element: Element,
): Element[] {
  return elements.some(({ id }) => id === element.id)
    ? elements.map(other => (other.id === element.id ? element : other))
    : [...elements, element];
}

function sortVisits(visits: Visit[]): Visit[] {
  return [...visits].sort(
    (first, second) => toEpochMs(first.start) - toEpochMs(second.start),
  );
}

function sortRecords(records: VisitRecord[]): VisitRecord[] {
  return [...records].sort(
    (first, second) => toEpochMs(second.startedAt) - toEpochMs(first.startedAt),
  );
}

/** Orders photos as the server does, so that none moves while it uploads. */
export function sortPhotos(photos: Photo[]): Photo[] {
  return [...photos].sort(
    (first, second) => toEpochMs(first.takenAt) - toEpochMs(second.takenAt),
  );
}

/** Mirrors the status that the server derives once `record` is stored. */
export function getVisitStatus(visit: Visit, record: VisitRecord): VisitStatus {
  if (visit.status === 'cancelled' || visit.status === 'recorded') {
    return visit.status;
  }
  return record.status === 'draft' ? 'inProgress' : 'recorded';
}

/** Returns `visits` and every visit with a pending write, ordered by start. The caller filters them. */
export function overlayVisits(visits: Visit[], items: OutboxItem[]): Visit[] {
  const visitsById = new Map(visits.map(visit => [visit.id, visit]));
  const baseVersions = new Map<string, number>();
  for (const item of items.filter(isVisitItem)) {
    const { id } = item.visit;
    const version = baseVersions.get(id) ?? getBaseVersion(item);
    baseVersions.set(id, version);
    const isRecorded = visitsById.get(id)?.status === 'recorded';
    const status = isRecorded ? 'recorded' : item.visit.status;
    visitsById.set(id, { ...item.visit, status, version });
  }
  for (const { record } of items.filter(isRecordItem)) {
    const visit = visitsById.get(record.visitId);
    if (visit) {
      const status = getVisitStatus(visit, record);
      visitsById.set(visit.id, { ...visit, status });
    }
  }
  return sortVisits([...visitsById.values()]);
}

function overlayPhoto(photos: Photo[], item: PhotoItem): Photo[] {
  const { id, caption, takenAt } = item.photo;
  switch (item.kind) {
    case 'uploadPhoto': {
      const unknownFields = { blobUrl: '', width: 0, height: 0 };
      const { recordId } = item;
      return upsertById(photos, {
        ...unknownFields,
        id,
        recordId,
        caption,
        takenAt,
      });
    }
    case 'captionPhoto':
      return photos.map(photo =>
        photo.id === id ? { ...photo, caption } : photo,
      );
    case 'removePhoto':
      return photos.filter(photo => photo.id !== id);
  }
}

/** Returns `records` and every record with a pending write, newest first. The caller filters them. */
export function overlayRecords(
  records: VisitRecord[],
  items: OutboxItem[],
): VisitRecord[] {
  const recordsById = new Map(records.map(record => [record.id, record]));
  const baseVersions = new Map<string, number>();
  for (const item of items.filter(isRecordItem)) {
    const { id } = item.record;
    const version = baseVersions.get(id) ?? item.baseVersion;
    baseVersions.set(id, version);
    const photos = recordsById.get(id)?.photos ?? [];
    recordsById.set(id, { ...item.record, photos, version });
  }
  for (const item of items.filter(isPhotoItem)) {
    const record = recordsById.get(item.recordId);
    if (record) {
      const photos = sortPhotos(overlayPhoto(record.photos, item));
      recordsById.set(record.id, { ...record, photos });
    }
  }
  return sortRecords([...recordsById.values()]);
}
