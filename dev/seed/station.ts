/** Fills an empty agency with a fictitious station, through the public API. */
import type {
  Agency,
  Patient,
  Template,
  Visit,
  VisitRecord,
} from '../../src/api/schema.generated';
import { createBillingFacts } from '../../src/domain/billing/facts';
import {
  createFeeTable,
  type FeeTable,
} from '../../src/domain/billing/feeTable';
import { suggestEntries } from '../../src/domain/billing/suggestion';
import {
  addDays,
  getMonth,
  getTokyoDate,
  toEpochMs,
} from '../../src/domain/calendar';
import { getVisitEnd } from '../../src/domain/schedule/visit';
import { STARTER_TEMPLATES } from '../../src/domain/starterTemplates';
import type { Member } from '../client/accounts';
import { getData } from '../client/apiClient';
import { listSeedPatients } from './patients';
import { createRecordContent } from './recordContent';
import { AGENCY_NAME } from './staff';
import { seedVisits } from './visits';

/** Which of `TEST_LOGINS` sees each patient, repeating. The second has a full day. */
const MEMBER_INDEXES = [0, 1, 2, 3, 4, 2, 1, 1, 4, 1];
const MAX_PATIENTS_PER_MEMBER = 12;
const UNCONFIRMED_DAY_COUNT = 4;
/** The last visits of these two patients give Billing review one flag and one missing record. */
const UNDERBILLED_PATIENT_INDEX = 7;
const UNRECORDED_PATIENT_INDEX = 2;

interface Station {
  agency: Agency;
  feeTable: FeeTable;
  templates: Template[];
}

/** Records `visits`, each billed as the app would suggest. */
async function seedRecords(
  { agency, feeTable, templates }: Station,
  author: Member,
  patient: Patient,
  patientIndex: number,
  visits: Visit[],
): Promise<VisitRecord[]> {
  const billingFacts = createBillingFacts(patient, author.profile, agency);
  const records: VisitRecord[] = [];
  for (const [visitIndex, visit] of visits.entries()) {
    const template = templates.at(visit.visitType === 'rehab' ? -1 : 0)!;
    const content = createRecordContent(
      visit,
      template,
      patientIndex,
      visitIndex,
    );
    const history = await getData(
      author.api.GET('/patients/{id}/billing-history', {
        params: {
          path: { id: patient.id },
          query: { month: getMonth(getTokyoDate(visit.start)) },
        },
      }),
    );
    const suggestedEntries = suggestEntries({
      feeTable,
      patient,
      history,
      record: {
        ...content,
        visitId: visit.id,
        visitType: visit.visitType,
        visitStatus: visit.status,
        plannedMinutes: visit.durationMin,
        billingFacts,
      },
    });
    const isUnderbilled =
      patientIndex === UNDERBILLED_PATIENT_INDEX && visit === visits.at(-1);
    records.push(
      await getData(
        author.api.POST('/records', {
          body: {
            ...content,
            visitId: visit.id,
            status: 'submitted',
            billingEntries: isUnderbilled
              ? suggestedEntries.slice(0, 1)
              : suggestedEntries,
          },
        }),
      ),
    );
  }
  return records;
}

async function seedReferenceData(admin: Member): Promise<Station> {
  const agency = await getData(
    admin.api.PUT('/agency', {
      body: {
        name: AGENCY_NAME,
        billingFlags: [
          'twentyFourHourResponse',
          'emergencyResponse',
          'specialManagement',
        ],
      },
    }),
  );
  const templates: Template[] = [];
  for (const body of STARTER_TEMPLATES) {
    templates.push(await getData(admin.api.POST('/templates', { body })));
  }
  const { items } = await getData(admin.api.GET('/billing-codes'));
  return { agency, templates, feeTable: createFeeTable(items) };
}

/** `members` starts with an admin. A smaller staff gets fewer patients. */
export async function seedStation(
  members: [Member, ...Member[]],
): Promise<void> {
  const [admin] = members;
  const station = await seedReferenceData(admin);
  const today = getTokyoDate(Date.now());
  const patientCounts = new Map<Member, number>();
  const records: VisitRecord[] = [];

  for (const [patientIndex, input] of listSeedPatients(today).entries()) {
    const member =
      members[MEMBER_INDEXES[patientIndex % MEMBER_INDEXES.length]!] ?? admin;
    const slotIndex = patientCounts.get(member) ?? 0;
    if (slotIndex === MAX_PATIENTS_PER_MEMBER) {
      continue;
    }
    patientCounts.set(member, slotIndex + 1);
    const patient = await getData(
      admin.api.POST('/patients', {
        body: { ...input, assignedStaffIds: [member.profile.id] },
      }),
    );
    const visits = await seedVisits(member, patient.id, slotIndex, today);
    const endedVisits = visits.filter(
      visit => toEpochMs(getVisitEnd(visit)) < Date.now(),
    );
    const recordedVisits =
      patientIndex === UNRECORDED_PATIENT_INDEX
        ? endedVisits.slice(0, -1)
        : endedVisits;
    records.push(
      ...(await seedRecords(
        station,
        member,
        patient,
        patientIndex,
        recordedVisits,
      )),
    );
  }

  const firstUnconfirmedDate = addDays(today, -UNCONFIRMED_DAY_COUNT);
  const confirmedVersions = records
    .filter(record => getTokyoDate(record.startedAt) < firstUnconfirmedDate)
    .map(({ id, version }) => ({ id, version }));
  await getData(
    admin.api.POST('/billing/confirmations', {
      body: { records: confirmedVersions },
    }),
  );
}
