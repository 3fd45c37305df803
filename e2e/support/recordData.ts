import { getData } from '../../dev/client/apiClient';
import type {
  Patient,
  RecordInput,
  TemplateInput,
} from '../../src/api/schema.generated';
import { addMinutes } from '../../src/domain/calendar';
import type { Station } from './station';
import { getInstant } from './time';

const OBSERVATION_TEMPLATE: TemplateInput = {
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

/** Submits the nurse's record of a new visit at 13:00, `daysAgo` days before today. */
export async function submitPastRecord(
  station: Station,
  patient: Patient,
  daysAgo: number,
  overrides: Partial<RecordInput> = {},
) {
  const start = getInstant(13, 0, -daysAgo);
  const visit = await station.createVisit(patient, { start });
  return station.submitRecord(visit, {
    startedAt: start,
    endedAt: addMinutes(start, 58),
    ...overrides,
  });
}
