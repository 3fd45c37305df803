import type { Page } from '@playwright/test';
import type { Member } from '../../dev/client/accounts';
import { getData } from '../../dev/client/apiClient';
import type {
  RecordInput,
  TemplateInput,
  VisitRecord,
} from '../../src/api/schema.generated';
import { addDays, createInstant } from '../../src/domain/calendar';
import { getRecordContent } from '../../src/domain/recordContent';
import { getToday, type Station } from './station';

export const OBSERVATION_TEMPLATE: TemplateInput = {
  name: '基本観察',
  items: [
    { label: '意識清明、会話良好', text: '意識清明、会話良好。' },
    { label: '皮膚の状態', text: '', choices: ['異常なし', '発赤', '創傷'] },
    { label: '内服は指示どおり', text: '内服は指示どおり行えている。' },
  ],
};

export function createTemplate(station: Station, body = OBSERVATION_TEMPLATE) {
  return getData(station.admin.api.POST('/templates', { body }));
}

/** Returns the instant of `hour:minute`, `dayOffset` days from today. */
export function getInstant(hour: number, minute: number, dayOffset = 0) {
  return createInstant(addDays(getToday(), dayOffset), hour * 60 + minute);
}

/** Device options for a phone whose clock starts at `instant`. */
export function startClockAt(instant: string) {
  return { prepare: (page: Page) => page.clock.install({ time: instant }) };
}

/** Submits the record of a visit two days ago. */
export async function createPreviousRecord(
  station: Station,
  patient: { id: string },
  overrides: Partial<RecordInput> = {},
) {
  const start = getInstant(13, 0, -2);
  return station.submitRecord(await station.createVisit(patient, { start }), {
    vitals: {
      tempC: 36.5,
      pulse: 72,
      bpSys: 128,
      bpDia: 74,
      spo2: 97,
      weightKg: 46.2,
    },
    ...overrides,
  });
}

/** Lists the visit's stored records, drafts included. */
export async function listRecords(station: Station, visit: { id: string }) {
  const params = { path: { id: visit.id } };
  const { items } = await getData(
    station.admin.api.GET('/visits/{id}/records', { params }),
  );
  return items;
}

export async function getStoredRecord(station: Station, visit: { id: string }) {
  const [record] = await listRecords(station, visit);
  return record;
}

export function updateRecord(
  member: Member,
  record: VisitRecord,
  changes: Partial<RecordInput>,
) {
  const { id, visitId, version } = record;
  return getData(
    member.api.PUT('/records/{id}', {
      params: { path: { id } },
      body: {
        ...getRecordContent(record),
        visitId,
        version,
        status: 'submitted',
        ...changes,
      },
    }),
  );
}

export function lockRecord(station: Station, { id, version }: VisitRecord) {
  const body = { records: [{ id, version }] };
  return getData(station.admin.api.POST('/billing/confirmations', { body }));
}

export function voidRecord(station: Station, { id }: VisitRecord) {
  return getData(
    station.admin.api.POST('/records/{id}/void', {
      params: { path: { id } },
      body: { reason: '利用者の取り違え' },
    }),
  );
}
