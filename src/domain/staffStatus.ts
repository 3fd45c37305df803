import type { Staff } from '../api/schema.generated';

export const STAFF_STATUSES = ['active', 'invited', 'inactive'] as const;

export type StaffStatus = (typeof STAFF_STATUSES)[number];

export function getStaffStatus({ active, authSubject }: Staff): StaffStatus {
  if (!active) {
    return 'inactive';
  }
  return authSubject === null ? 'invited' : 'active';
}
