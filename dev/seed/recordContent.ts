import type {
  RecordInput,
  Template,
  Visit,
  Vitals,
} from '../../src/api/schema.generated';
import { addMinutes } from '../../src/domain/calendar';
import { getItemText } from '../../src/domain/templateText';

const OBSERVATIONS = [
  '表情穏やか。デイサービスでの様子を話してくださる。',
  '清拭と更衣を実施。背部に保湿剤を塗布した。',
  '残薬なし。1週間分を服薬カレンダーにセットした。',
  '2日前に普通便あり。腸蠕動音は良好。',
  '室内は伝い歩きで移動できている。ふらつきは前回と変わらない。',
  '足浴と爪切りを実施。足趾に傷はない。',
  '長女より夜間のトイレ介助について相談あり。ケアマネジャーに共有する。',
];
const HANDOVER_NOTES = [
  '仙骨部の発赤を写真で確認',
  '次回、体重測定をお願いします',
  '下剤を増量中。排便状況を確認',
];
const FEVER_NOTE =
  '朝から熱感あり。肺雑音なし。主治医に電話で報告し、水分摂取とクーリングの指示を受けた。';
const FEVER_INTERVAL = 17;

function createVitals(
  patientIndex: number,
  visitIndex: number,
  hasFever: boolean,
): Vitals {
  // Varies smoothly from visit to visit, and is the same on every run.
  const vary = (amplitude: number): number =>
    Math.round(
      amplitude * Math.sin(visitIndex * (0.9 + amplitude / 7) + patientIndex),
    );
  return {
    tempC: (hasFever ? 378 : 365 + vary(2)) / 10,
    pulse: (hasFever ? 88 : 68) + (patientIndex % 9) + vary(5),
    bpSys: 118 + (patientIndex % 5) * 4 + vary(8),
    bpDia: 68 + (patientIndex % 4) * 3 + vary(6),
    spo2: (hasFever ? 94 : 97) + vary(1),
    weightKg:
      visitIndex % 4 === 0
        ? (440 + (patientIndex % 8) * 22 + vary(4)) / 10
        : null,
  };
}

/** Returns the clinical content of the patient's `visitIndex`-th record. */
export function createRecordContent(
  visit: Visit,
  template: Template,
  patientIndex: number,
  visitIndex: number,
): Partial<RecordInput> & { startedAt: string; endedAt: string } {
  const sequence = patientIndex + visitIndex;
  const hasFever = sequence % FEVER_INTERVAL === 4;
  const startedAt = addMinutes(visit.start, sequence % 4);
  const itemTexts = template.items
    .slice(0, 3)
    .map(item => getItemText(item, item.choices?.[0]));
  return {
    startedAt,
    endedAt: addMinutes(startedAt, visit.durationMin),
    vitals: createVitals(patientIndex, visitIndex, hasFever),
    body: [
      hasFever ? FEVER_NOTE : OBSERVATIONS[sequence % OBSERVATIONS.length],
      ...itemTexts,
    ].join('\n'),
    handoverNote: HANDOVER_NOTES[sequence % 5] ?? '',
    templateIds: [template.id],
  };
}
