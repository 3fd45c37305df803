import type { VisitRecord } from '../api/schema.generated';
import { isBlank } from './text';
import { isEffectiveRecord } from './visitRecord';

/**
 * Returns the record that holds the handover note of the latest recorded visit. A note is for the
 * next visit, so a later visit's record ends it. `records` are newest first.
 */
export function findHandover(
  records: readonly VisitRecord[],
  excludedVisitId?: string,
): VisitRecord | undefined {
  const earlierRecords = records.filter(
    record => isEffectiveRecord(record) && record.visitId !== excludedVisitId,
  );
  const latestVisitId = earlierRecords[0]?.visitId;
  return earlierRecords.find(
    record => record.visitId === latestVisitId && !isBlank(record.handoverNote),
  );
}
