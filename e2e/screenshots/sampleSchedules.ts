import { addDays } from '../../src/domain/calendar';
import {
  INSTRUCTION_PERIOD,
  parseTime,
  SCHEDULE_DATE,
  scheduleVisit,
} from '../support/scheduleData';
import { updateVisit } from '../support/serverWrites';
import type { Station } from '../support/station';

const LONG_NAME = 'ラファエル・アレクサンドラ・デ・オリベイラ・サントス 真理子';

const COLLEAGUE_NAMES = [
  '高木 遥',
  '森 大輔',
  '石川 由美',
  '長谷川 直子',
  '岡田 翔',
  '藤井 彩',
  '西村 健太',
  '村上 智子',
];
const PATIENT_NAMES = [
  '小林 清',
  '吉田 ハル',
  '加藤 正雄',
  '佐々木 静江',
  '松本 勇',
  '井上 文子',
  '木村 武',
  '林 千代',
  '清水 昭',
  '山崎 節子',
  '池田 実',
];
const VISIT_TIMES = ['9:00', '10:30', '11:30', '13:30', '15:00', '16:15'];

/** Gives the nurse a day of five visits, with a handover note for 山田 花子. */
export async function createNurseDay(station: Station) {
  await station.submitRecord(await scheduleVisit(station, '鈴木 一郎', '9:00'));
  await station.submitRecord(
    await scheduleVisit(station, '高橋 和子', '10:30', { durationMin: 30 }),
  );
  const nextVisit = await scheduleVisit(station, '山田 花子', '13:00', {
    repeatWeeks: 4,
  });
  await station.submitRecord(
    await station.createVisit(
      { id: nextVisit.patientId },
      { start: parseTime('13:00', '2026-01-12') },
    ),
    { handoverNote: '仙骨部の発赤を写真で確認' },
  );
  await scheduleVisit(station, '伊藤 茂', '15:00', {
    durationMin: 40,
    visitType: 'rehab',
  });
  await scheduleVisit(station, '渡辺 トミ', '16:30', {
    durationMin: 30,
    visitType: 'emergency',
  });
  return nextVisit;
}

/** Gives the nurse a next day with a long name, an overlap, a cancellation and the shortest visit. */
export async function createEdgeCaseDay(station: Station) {
  const date = addDays(SCHEDULE_DATE, 1);
  const addVisit = (name: string, time: string, durationMin: number) =>
    scheduleVisit(station, name, time, {
      start: parseTime(time, date),
      durationMin,
    });
  await addVisit(LONG_NAME, '9:00', 90);
  await addVisit('中島 栄', '10:00', 60);
  await addVisit('原 キヨ', '11:10', 20);
  await updateVisit(station.admin, await addVisit('前田 博', '12:00', 60), {
    status: 'cancelled',
  });
}

/** Brings the agency to 10 staff, and gives each but the nurse 33 visits in the week. */
export async function createAllStaffWeek(station: Station) {
  const colleagues = await Promise.all(
    COLLEAGUE_NAMES.map(name => station.addStaff(name)),
  );
  const patients = await Promise.all(
    PATIENT_NAMES.map(name =>
      station.createPatient({
        name,
        ...INSTRUCTION_PERIOD,
        assignedStaffIds: [],
      }),
    ),
  );
  for (const [staffIndex, { profile }] of [
    station.admin,
    ...colleagues,
  ].entries()) {
    await Promise.all(
      Array.from({ length: 33 }, (_, index) => {
        const date = addDays(
          '2026-01-12',
          Math.floor(index / VISIT_TIMES.length),
        );
        const variant = index + staffIndex * 4;
        return station.createVisit(patients[variant % patients.length]!, {
          staffId: profile.id,
          start: parseTime(VISIT_TIMES[index % VISIT_TIMES.length]!, date),
          durationMin: variant % 13 === 0 ? 90 : [60, 30, 40][variant % 3],
          visitType: variant % 5 === 0 ? 'rehab' : 'regular',
        });
      }),
    );
  }
}
