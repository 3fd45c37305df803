import type { Staff, VisitRecord } from '../api/schema.generated';

/** Whether the record is part of the clinical history: neither a draft nor voided. */
export function isEffectiveRecord(
  record: Pick<VisitRecord, 'status' | 'voiding'>,
): boolean {
  return record.status !== 'draft' && record.voiding === null;
}

export type EditRestriction = 'voided' | 'locked' | 'otherAuthor';

/** Returns why `staff` cannot edit `record`, or null when they can. */
export function getEditRestriction(
  record: Pick<VisitRecord, 'status' | 'voiding' | 'authorId'>,
  staff: Pick<Staff, 'id' | 'role'>,
): EditRestriction | null {
  if (record.voiding !== null) {
    return 'voided';
  }
  if (staff.role === 'admin') {
    return null;
  }
  if (record.status === 'locked') {
    return 'locked';
  }
  return record.authorId === staff.id ? null : 'otherAuthor';
}
