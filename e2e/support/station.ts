import { randomUUID } from 'node:crypto';
import {
  addMember,
  registerAgency,
  type Backend,
  type Member,
} from '../../dev/client/accounts';
import { getData } from '../../dev/client/apiClient';
import type {
  PatientInput,
  RecordInput,
  StaffInvitationInput,
  Visit,
  VisitInput,
} from '../../src/api/schema.generated';
import { createInstant } from '../../src/domain/calendar';
import { getToday } from './time';

/** 訪問看護基本療養費Ⅰ, nurse, up to the third day of the week. */
export const BASIC_FEE_CODE = '510000110';

export const createEmail = () => `${randomUUID()}@example.jp`;

export function createFactories(admin: Member, nurse: Member) {
  return {
    /** Creates 山田 花子, on medical insurance and assigned to the nurse. */
    createPatient(overrides: Partial<PatientInput> = {}) {
      const body: PatientInput = {
        name: '山田 花子',
        kana: 'やまだ はなこ',
        birthDate: '1942-04-02',
        insuranceType: 'medical',
        assignedStaffIds: [nurse.profile.id],
        ...overrides,
      };
      return getData(admin.api.POST('/patients', { body }));
    },

    /** Creates the nurse's regular visit of 60 minutes at 13:00 today. */
    async createVisit(
      patient: { id: string },
      overrides: Partial<VisitInput> = {},
    ) {
      const body: VisitInput = {
        patientId: patient.id,
        staffId: nurse.profile.id,
        start: createInstant(getToday(), 13 * 60),
        durationMin: 60,
        visitType: 'regular',
        ...overrides,
      };
      const { items } = await getData(admin.api.POST('/visits', { body }));
      return items[0]!;
    },

    submitRecord(
      visit: Visit,
      overrides: Partial<RecordInput> = {},
      author: Member = nurse,
    ) {
      const body: RecordInput = {
        visitId: visit.id,
        status: 'submitted',
        body: '状態に変化なし。',
        billingEntries: [{ code: BASIC_FEE_CODE, quantity: 1 }],
        ...overrides,
      };
      return getData(author.api.POST('/records', { body }));
    },
  };
}

/** Registers an agency with an admin (中村 恵) and a nurse (佐藤 美咲), and nothing else. */
export async function createStation(backend: Backend) {
  const admin = await registerAgency(backend, {
    email: createEmail(),
    displayName: '中村 恵',
    agencyName: 'さくら訪問看護ステーション',
  });
  const addStaff = (
    displayName: string,
    overrides: Partial<StaffInvitationInput> = {},
  ) =>
    addMember(backend, admin, {
      email: createEmail(),
      displayName,
      role: 'nurse',
      ...overrides,
    });
  const nurse = await addStaff('佐藤 美咲');

  return { admin, nurse, addStaff, ...createFactories(admin, nurse) };
}

export type Station = Awaited<ReturnType<typeof createStation>>;
