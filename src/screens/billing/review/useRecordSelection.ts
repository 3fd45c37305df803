import { useState } from 'react';
import type { ReviewedRecord } from '../../../domain/billing/review';

export interface RecordSelection {
  selectedRecords: ReviewedRecord[];
  isSelected(reviewed: ReviewedRecord): boolean;
  toggleRecord(reviewed: ReviewedRecord): void;
  selectOnly(records: ReviewedRecord[]): void;
}

function getVersionKey({ record }: ReviewedRecord): string {
  return `${record.id}:${record.version}`;
}

/** Selects versions, so a record leaves the selection when it changes or leaves `selectableRecords`. */
export function useRecordSelection(
  selectableRecords: ReviewedRecord[],
): RecordSelection {
  const [keys, setKeys] = useState<ReadonlySet<string>>(new Set());
  const isSelected = (reviewed: ReviewedRecord): boolean =>
    keys.has(getVersionKey(reviewed));
  return {
    selectedRecords: selectableRecords.filter(isSelected),
    isSelected,
    toggleRecord(reviewed) {
      const changedKeys = new Set(keys);
      if (!changedKeys.delete(getVersionKey(reviewed))) {
        changedKeys.add(getVersionKey(reviewed));
      }
      setKeys(changedKeys);
    },
    selectOnly: records => setKeys(new Set(records.map(getVersionKey))),
  };
}
