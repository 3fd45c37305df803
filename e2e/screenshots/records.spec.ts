import { submitRecord, takePhoto } from '../support/editorActions';
import { pressButton, pressButtonContaining } from '../support/locators';
import { openPatient } from '../support/patientActions';
import { submitPastRecord } from '../support/recordData';
import { lockRecord, updateRecord, voidRecord } from '../support/serverWrites';
import { defineScreenshots } from './capture';

const VITALS = { tempC: 36.5, pulse: 72, bpSys: 128, bpDia: 74, spo2: 97 };

defineScreenshots(
  'records',
  async ({ station, openDevice, captureScreen, t }) => {
    const patient = await station.createPatient();
    const { page, setOnline } = await openDevice(station.admin);
    const goBack = () => pressButton(page, t('common.back'));
    await openPatient(page, patient, t);
    await captureScreen(page, 'patient-detail-minimal');
    await pressButtonContaining(page, t('records.list.title'));
    await captureScreen(page, 'records-empty');

    const latestRecord = await submitPastRecord(station, patient, 2, {
      vitals: VITALS,
      body: '仙骨部に軽度の発赤あり。保湿剤を塗布した。\n食事は全量摂取。',
      handoverNote: '仙骨部の発赤を写真で確認',
    });
    await updateRecord(station.admin, latestRecord, {
      vitals: { ...VITALS, tempC: 37.6, weightKg: 46.2 },
      body: '仙骨部に2cm大の発赤あり。保湿剤を塗布した。\n食事は全量摂取。家族に体位変換を説明した。',
    });
    const mistakenRecord = await submitPastRecord(station, patient, 7, {
      body: 'インスリン自己注射の手技を確認した。',
    });
    await voidRecord(station, mistakenRecord);
    for (const record of [
      await submitPastRecord(station, patient, 9, {
        vitals: VITALS,
        body: '食事は全量摂取。歩行時のふらつきは前回と変わらない。',
      }),
      await submitPastRecord(station, patient, 35, {
        vitals: { ...VITALS, tempC: 37.8, pulse: 92, spo2: 94 },
        body: '家族より発熱の連絡あり訪問。',
      }),
    ]) {
      await lockRecord(station, record);
    }
    await page.getByText(t('common.recordStatus.locked')).nth(1).waitFor();
    await captureScreen(page, 'records');

    await pressButtonContaining(page, '仙骨部に2cm');
    await captureScreen(page, 'record');
    await page.mouse.wheel(0, 3000);
    await captureScreen(page, 'record-end');

    await pressButton(page, t('records.voiding.action'));
    await captureScreen(page, 'record-void');
    await pressButton(page, t('common.cancel'));

    await pressButtonContaining(page, t('records.revisions.title'));
    await captureScreen(page, 'record-revisions');
    await goBack();
    await goBack();

    await pressButtonContaining(page, 'インスリン');
    await captureScreen(page, 'record-voided');

    await setOnline(false);
    await pressButtonContaining(page, t('records.revisions.title'));
    await captureScreen(page, 'record-revisions-offline');
    await goBack();
    await goBack();

    await setOnline(true);
    await pressButtonContaining(page, '仙骨部に2cm');
    await pressButton(page, t('records.detail.edit'));
    await takePhoto(page, t);
    await setOnline(false);
    await submitRecord(page, t);
    await page.mouse.wheel(0, 3000);
    await captureScreen(page, 'record-pending');
    await goBack();
    await captureScreen(page, 'records-pending');
  },
);
