import type {
  BillingFacts,
  Profile,
  VisitRecord,
} from '../../api/schema.generated';
import { createBillingFacts } from '../../domain/billing/facts';
import { toIsoString } from '../../domain/calendar';
import { findCachedPatient, type CacheContext } from '../cache/scope';
import type { Draft } from './draft';

export type SaveStatus = 'draft' | 'submitted';

interface Context extends CacheContext {
  profile: Profile;
  timeMs: number;
}

/** The server copies the facts at the first submission, and keeps them afterwards. */
function predictBillingFacts(
  { recordId, visit }: Draft,
  context: Context,
): BillingFacts | null {
  const { cache, queries, profile } = context;
  const storedFacts = cache
    .readData(queries.getRecentRecordsQuery(visit.patientId))
    ?.find(({ id }) => id === recordId)?.billingFacts;
  const patient = findCachedPatient(context, visit.patientId)?.data;
  return (
    storedFacts ??
    (patient ? createBillingFacts(patient, profile, profile.agency) : null)
  );
}

/** Predicts the record that the server will store for `draft`. */
export function createPendingRecord(
  draft: Draft,
  status: SaveStatus,
  context: Context,
): VisitRecord {
  const { recordId, visit, content } = draft;
  const updatedAt = toIsoString(context.timeMs);
  const billingCodes = context.cache.readData(context.queries.billingCodes);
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
      const billingCode = billingCodes?.find(row => row.code === code);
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
      ? (content.billingFacts ?? predictBillingFacts(draft, context))
      : null,
    photos: [],
    voiding: null,
    submittedAt: isSubmitted ? (draft.submittedAt ?? updatedAt) : null,
    version: draft.baseVersion,
    updatedAt,
  };
}
