import { listSeedPatients } from '../../dev/seed/patients';
import { addDays, createInstant } from '../../src/domain/calendar';
import type { PatientFieldName } from '../../src/domain/patientEdit';
import { getField, pressButton } from '../support/locators';
import {
  openPatient,
  openPatientList,
  renewInstruction,
} from '../support/patientActions';
import { submitPastRecord } from '../support/recordData';
import { updatePatient } from '../support/serverWrites';
import type { Station } from '../support/station';
import { getToday } from '../support/time';
import { defineScreenshots } from './capture';

/** `[daysAgo, tempC, bpSys]` */
const READINGS = [
  [29, 36.4, 128],
  [27, 36.5, 134],
  [22, 36.3, 126],
  [20, 36.6, 140],
  [15, 36.5, 132],
  [13, 37.1, 148],
  [12, 37.8, 164],
  [8, 36.9, 138],
  [6, 36.6, 130],
  [1, 36.5, 128],
];

async function createDetailedPatient(station: Station) {
  const today = getToday();
  const patient = await station.createPatient({
    patientNo: '0042',
    sex: 'female',
    careLevel: '要介護3',
    diagnosis: 'パーキンソン病',
    allergies: 'ペニシリン',
    instructionStart: addDays(today, -82),
    instructionEnd: addDays(today, 9),
    specialInstructions: [
      { start: addDays(today, -9), end: addDays(today, 4) },
    ],
    address: '東京都練馬区桜台0-0-0',
    phone: '03-1234-5678',
    emergencyContact: '長男 太郎 090-1234-5678（勤務先 03-2345-6789）',
    doctorName: '桜台内科 木村 誠',
    doctorPhone: '03-3456-7890',
    billingFlags: ['appendix7', 'twentyFourHourConsent'],
    notes: '鍵は玄関横のキーボックス。',
  });
  const start = createInstant(today, 13 * 60);
  await station.createVisit(patient, { start, repeatWeeks: 6 });
  return patient;
}

defineScreenshots(
  'patient list',
  async ({ station, openDevice, captureScreen, t }) => {
    const { page, setOnline } = await openDevice(station.admin);
    await openPatientList(page, t);
    await captureScreen(page, 'patients-empty');

    const assignedStaffIds = [station.admin.profile.id];
    for (const input of listSeedPatients(getToday()).slice(0, 5)) {
      const patient = await station.createPatient({
        ...input,
        assignedStaffIds,
      });
      const start = createInstant(addDays(getToday(), 2), 9 * 60);
      await station.createVisit(patient, { start });
    }
    await station.createPatient({
      name: 'アレクサンドラ・エリザベス・ヴィクトリア・勅使河原 まりあ子',
      kana: 'あれくさんどら・えりざべす・びくとりあ・てしがわら まりあこ',
      status: 'hospitalized',
    });
    await page.getByRole('radio', { name: / 6$/ }).click();
    await captureScreen(page, 'patients');

    await page.getByRole('searchbox').fill('ささき けんじろう');
    await captureScreen(page, 'patients-no-match');

    await setOnline(false);
    await page.getByRole('searchbox').fill('やま');
    await captureScreen(page, 'patients-offline');
  },
);

defineScreenshots(
  'patient detail',
  async ({ station, openDevice, captureScreen, t }) => {
    const patient = await createDetailedPatient(station);
    for (const [daysAgo, tempC, bpSys] of READINGS) {
      await submitPastRecord(station, patient, daysAgo, {
        vitals: {
          tempC,
          bpSys,
          bpDia: bpSys / 2 + 10,
          spo2: daysAgo === 1 ? 97 : null,
        },
        handoverNote: '仙骨部の発赤を写真で確認',
      });
    }
    const { page } = await openDevice(station.nurse);
    const chooseOption = (name: string) =>
      page.getByRole('radio', { name }).click();
    await openPatient(page, patient, t);
    await captureScreen(page, 'patient-detail');

    await chooseOption(t('patients.trend.measure.bloodPressure'));
    await page.mouse.wheel(0, 300);
    await captureScreen(page, 'patient-trend-blood-pressure');

    await pressButton(page, t('patients.trend.showList'));
    await captureScreen(page, 'patient-trend-list');
    await pressButton(page, t('common.close'));

    await chooseOption(t('patients.trend.measure.spo2'));
    await captureScreen(page, 'patient-trend-one-reading');

    await chooseOption(t('patients.trend.measure.weight'));
    await captureScreen(page, 'patient-trend-empty');

    for (let daysAgo = 2; daysAgo < 90; daysAgo += 1) {
      const pulse =
        78 + Math.round(26 * Math.sin(daysAgo) * Math.cos(daysAgo / 9));
      await submitPastRecord(station, patient, daysAgo, { vitals: { pulse } });
    }
    await chooseOption(t('patients.trend.measure.pulse'));
    await chooseOption(t('patients.trend.days', { days: 90 }));
    await page.getByRole('img', { name: /88/ }).waitFor();
    await captureScreen(page, 'patient-trend-90-days');

    await page.mouse.wheel(0, 3000);
    await captureScreen(page, 'patient-detail-end');

    await pressButton(page, t('patients.detail.newRecord'));
    await captureScreen(page, 'patient-new-record');
  },
);

defineScreenshots(
  'instruction periods',
  async ({ station, openDevice, captureScreen, t }) => {
    const patient = await createDetailedPatient(station);
    await renewInstruction(
      station,
      patient,
      [-140, -110, -80, -50, -20, 10].map(dayOffset => ({
        start: addDays(getToday(), dayOffset),
        end: addDays(getToday(), dayOffset + 29),
      })),
    );
    const { page } = await openDevice(station.nurse);
    await openPatient(page, patient, t);
    await page
      .getByText(t('patients.detail.basicInfo'))
      .evaluate(title => title.scrollIntoView());
    await captureScreen(page, 'patient-instruction-periods');
  },
);

defineScreenshots(
  'patient form',
  async ({ station, openDevice, captureScreen, t }) => {
    const patient = await createDetailedPatient(station);
    const { page, setOnline } = await openDevice(station.admin);
    const savePatient = () => pressButton(page, t('common.save'));
    const fillField = (name: PatientFieldName, text: string) =>
      getField(page, t(`patients.field.${name}`)).fill(text);
    await openPatientList(page, t);
    await pressButton(page, t('patients.list.add'));
    await fillField('name', '山田 花子');
    await fillField('kana', 'やまだ はなこ');
    await page
      .getByRole('radio', { name: t('common.insuranceType.medical') })
      .click();
    await savePatient();
    await captureScreen(page, 'patient-form-error');

    await fillField('birthDate', 'S17.4.2');
    await captureScreen(page, 'patient-form-duplicate');
    await savePatient();
    await captureScreen(page, 'patient-form-duplicate-sheet');

    await page.reload();
    await openPatient(page, patient, t);
    await pressButton(page, t('common.edit'));
    await fillField('allergies', 'ペニシリン、そば');
    await page
      .getByRole('button', { name: t('patients.form.specialAdd') })
      .hover();
    await captureScreen(page, 'patient-form-instruction');

    await page.mouse.wheel(0, 3000);
    await setOnline(false);
    await savePatient();
    await captureScreen(page, 'patient-form-offline');

    await setOnline(true);
    await updatePatient(station, patient, {
      allergies: 'ペニシリン、ラテックス',
    });
    await savePatient();
    await captureScreen(page, 'patient-form-conflict');
  },
);
