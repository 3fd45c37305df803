import type {
  BillingCode,
  BillingFacts,
  Patient,
  Profile,
  VisitRecord,
} from '../../api/schema.generated';
import { createBillingFacts } from '../../domain/billing/facts';
import { toIsoString } from '../../domain/calendar';
import type { Draft } from './draft';

export type SaveStatus = 'draft' | 'submitted';

interface Context {
  profile: Profile;
  patient: Patient | undefined;
  billingCodes: BillingCode[];
  storedRecord: VisitRecord | undefined;
  timeMs: number;
}

function predictBillingFacts({
  profile,
  patient,
  storedRecord,
}: Context): BillingFacts | null {
  const currentFacts =
    patient && createBillingFacts(patient, profile, profile.agency);
  return storedRecord?.billingFacts ?? currentFacts ?? null;
}

/** Predicts the record that the server will store for `draft`. */
export function createPendingRecord(
  draft: Draft,
  status: SaveStatus,
  context: Context,
): VisitRecord {
  const { recordId, visit, content } = draft;
  const updatedAt = toIsoString(context.timeMs);
  const isSubmitted = status === 'submitted';
  return {
    ...content,
    id: recordId,
    visitId: visit.id,
    patientId: visit.patientId,
    authorId: draft.authorId,
    editorId: context.profile.id,
    visitType: visit.visitType,
    status,
    billingEntries: content.billingEntries.map(({ code, quantity }) => {
      const billingCode = context.billingCodes.find(row => row.code === code);
      return {
        id: `${recordId}/${code}`,
        recordId,
        code,
        quantity,
        amount: billingCode?.amount ?? 0,
        unit: billingCode?.unit ?? 'yen',
        state: 'entered',
      };
    }),
    billingFacts: isSubmitted
      ? (content.billingFacts ?? predictBillingFacts(context))
      : null,
    photos: [],
    voiding: null,
    submittedAt: isSubmitted ? (draft.submittedAt ?? updatedAt) : null,
    version: draft.baseVersion,
    updatedAt,
  };
}
