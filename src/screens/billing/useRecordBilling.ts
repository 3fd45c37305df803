import { useMemo } from 'react';
import type { Patient, Visit, VisitRecord } from '../../api/schema.generated';
import {
  createBillingContext,
  type BillingContext,
} from '../../domain/billing/context';
import { createBillingFacts } from '../../domain/billing/facts';
import type { FeeTable } from '../../domain/billing/feeTable';
import { getMonth, getTokyoDate } from '../../domain/calendar';
import { useBillingHistory } from '../../queries/billing';
import { useProfile } from '../../queries/session';
import { useStaffList } from '../../queries/staff';

export interface EditedRecord {
  visit: Visit;
  patient: Patient;
  /** The stored version, if there is one. */
  record?: VisitRecord;
  startedAt: string;
  endedAt: string | null;
}

interface RecordBilling {
  context: BillingContext;
  isHistoryLoading: boolean;
}

/** Returns the billing context of the record in the editor. */
export function useRecordBilling(
  feeTable: FeeTable,
  { visit, patient, record, startedAt, endedAt }: EditedRecord,
): RecordBilling {
  const profile = useProfile();
  const authorId = record?.authorId ?? profile.id;
  const author =
    useStaffList().data?.find(staff => staff.id === authorId) ?? profile;
  const { data: history, error } = useBillingHistory(
    patient.id,
    getMonth(getTokyoDate(startedAt)),
  );

  const context = useMemo(
    () =>
      createBillingContext({
        feeTable,
        patient,
        history,
        record: {
          // An unsent or stored record of this author on this visit is the one being edited.
          id: history?.items.find(
            item => item.visitId === visit.id && item.authorId === authorId,
          )?.id,
          visitId: visit.id,
          visitType: visit.visitType,
          visitStatus: visit.status,
          plannedMinutes: visit.durationMin,
          startedAt,
          endedAt,
          billingFacts:
            record?.billingFacts ??
            createBillingFacts(patient, author, profile.agency),
        },
      }),
    [
      feeTable,
      patient,
      history,
      visit,
      record,
      startedAt,
      endedAt,
      authorId,
      author,
      profile.agency,
    ],
  );
  return { context, isHistoryLoading: !history && !error };
}
