import type { VisitRecord } from '../../api/schema.generated';

export const VOIDING = {
  reason: '誤入力',
  staffId: 'admin',
  voidedAt: '2027-01-13T06:00:00Z',
};

export function createRecord(
  overrides: Partial<VisitRecord> = {},
): VisitRecord {
  return {
    id: 'record',
    visitId: 'visit',
    patientId: 'patient',
    authorId: 'author',
    editorId: 'author',
    visitType: 'regular',
    status: 'submitted',
    startedAt: '2027-01-13T04:00:00Z',
    endedAt: '2027-01-13T05:00:00Z',
    vitals: {},
    body: '状態に変化なし。',
    handoverNote: '',
    templateIds: [],
    billingEntries: [],
    billingFacts: null,
    photos: [],
    voiding: null,
    submittedAt: '2027-01-13T05:00:00Z',
    version: 1,
    updatedAt: '2027-01-13T05:00:00Z',
    ...overrides,
  };
}
