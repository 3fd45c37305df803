import {
  applyBilling,
  getBodyInput,
  getVitalValue,
  openVisit,
  recordVisit,
  tapSubmit,
  typeBody,
  typeVital,
} from './support/editorActions';
import { expect, test } from './support/editorFixtures';
import { getButton, getTab } from './support/locators';
import { createPreviousRecord, createTemplate } from './support/recordData';
import { getVisitRecord, listVisitRecords } from './support/serverReads';

test.describe('templates', () => {
  test.beforeEach(({ station }) => createTemplate(station));

  test('acceptance check 4: tapping 2 of 3 items writes both texts in order', async ({
    station,
    openDevice,
  }) => {
    const { page } = await openDevice(station.nurse);
    await openVisit(page);

    await page.getByRole('checkbox', { name: '内服は指示どおり' }).click();
    await page.getByRole('checkbox', { name: '意識清明、会話良好' }).click();

    await expect(getBodyInput(page)).toHaveValue(
      '内服は指示どおり行えている。\n意識清明、会話良好。',
    );
  });

  test('another choice replaces the text, and the same choice removes it', async ({
    station,
    openDevice,
  }) => {
    const { page } = await openDevice(station.nurse);
    await openVisit(page);
    await page.getByRole('radio', { name: '発赤' }).click();

    await page.getByRole('radio', { name: '創傷' }).click();
    await expect(getBodyInput(page)).toHaveValue('皮膚の状態：創傷。');
    await page.getByRole('radio', { name: '創傷' }).click();

    await expect(getBodyInput(page)).toHaveValue('');
  });

  test('deselecting an item keeps text that was edited', async ({
    station,
    openDevice,
  }) => {
    const { page } = await openDevice(station.nurse);
    await openVisit(page);
    const item = page.getByRole('checkbox', { name: '意識清明、会話良好' });
    await item.click();
    await typeBody(page, '意識清明、会話は少なめ。');

    await item.click();

    await expect(item).not.toBeChecked();
    await expect(getBodyInput(page)).toHaveValue('意識清明、会話は少なめ。');
  });
});

test.describe('vitals', () => {
  test('a number typed on the keypad is kept when the picker is closed', async ({
    station,
    openDevice,
  }) => {
    const { page } = await openDevice(station.nurse);
    const picker = page.getByRole('dialog');
    await openVisit(page);
    await getVitalValue(page, 'tempC').click();
    await getButton(picker, 'テンキー').click();
    await picker.getByRole('textbox').pressSequentially('37.8');

    await getButton(picker, '閉じる').click();

    await expect(getVitalValue(page, 'tempC')).toHaveText('37.8');
  });

  test('text that is no number leaves the vital unchanged when the picker is closed', async ({
    station,
    openDevice,
  }) => {
    const { page } = await openDevice(station.nurse);
    const picker = page.getByRole('dialog');
    await openVisit(page);
    await typeVital(page, 'tempC', '36.5');
    await getVitalValue(page, 'tempC').click();
    await getButton(picker, 'テンキー').click();
    await picker.getByRole('textbox').pressSequentially('37..8');

    await getButton(picker, '閉じる').click();

    await expect(getVitalValue(page, 'tempC')).toHaveText('36.5');
  });

  test('acceptance check 5: SpO2 120 blocks Submit with an error at the field', async ({
    station,
    visit,
    openDevice,
  }) => {
    const { page } = await openDevice(station.nurse);
    await openVisit(page);
    await typeVital(page, 'spo2', '120');
    await typeBody(page, '状態に変化なし。');
    await applyBilling(page);

    await tapSubmit(page);

    const error = page.getByTestId('vital-spo2').getByRole('alert');
    await expect(error).toHaveText('50〜100の範囲で入力してください');
    await expect(error).toBeInViewport();
    expect(await listVisitRecords(station, visit)).toEqual([]);
  });

  test('a held stepper repeats up to the maximum', async ({
    station,
    openDevice,
  }) => {
    const { page } = await openDevice(station.nurse);
    await openVisit(page);

    await getButton(page, '体温を上げる').hover();
    await page.mouse.down();

    await expect(getVitalValue(page, 'tempC')).toHaveText('42.0');
  });

  test('a full-width number is stored, and cleared or untouched vitals are null', async ({
    station,
    patient,
    visit,
    openDevice,
  }) => {
    await createPreviousRecord(station, patient);
    const { page } = await openDevice(station.nurse);
    await openVisit(page);
    await typeVital(page, 'tempC', '３６．５');
    await getButton(page, '脈拍を上げる').click();
    await typeVital(page, 'pulse', '');

    await getButton(page, '下書き保存').click();

    await expect
      .poll(() => getVisitRecord(station, visit))
      .toMatchObject({
        status: 'draft',
        vitals: { tempC: 36.5, pulse: null, bpSys: null, weightKg: null },
      });
  });

  test('the picker pages to larger values and skips a vital that was not measured', async ({
    station,
    openDevice,
  }) => {
    const { page } = await openDevice(station.nurse);
    await openVisit(page);
    await getVitalValue(page, 'tempC').click();

    await getButton(page, '大きい値').click();
    await getButton(page, '38.6').click();
    await getButton(page, '測定なし').click();

    await expect(getTab(page, '体温・38.6')).toBeVisible();
    await expect(
      page.getByRole('tab', { selected: true }),
    ).toHaveAccessibleName('血圧 上・測定なし');
  });
});

test.describe('text', () => {
  test('the body is stored unchanged', async ({
    station,
    visit,
    openDevice,
  }) => {
    const body = 'Ⅱ度 ① 37.0℃ 𠮷';
    const { page } = await openDevice(station.nurse);

    await recordVisit(page, body);

    await expect
      .poll(() => getVisitRecord(station, visit))
      .toMatchObject({ body });
  });

  test('a body of dictation placeholders and spaces counts as empty', async ({
    station,
    openDevice,
  }) => {
    const { page } = await openDevice(station.nurse);
    await openVisit(page);
    await typeBody(page, '\uFFFC　');

    await tapSubmit(page);

    await expect(
      page.getByText('本文を入力するか、定型文を選んでください'),
    ).toBeInViewport();
  });

  test('typing continues through autosaves and live updates', async ({
    station,
    patient,
    openDevice,
  }) => {
    const expected = '訪問時は居間で過ごしている。食事は全量摂取。'.repeat(3);
    const { page } = await openDevice(station.nurse);
    await openVisit(page);
    await getBodyInput(page).focus();

    await Promise.all([
      page.keyboard.type(expected, { delay: 30 }),
      createTemplate(station).then(() =>
        createPreviousRecord(station, patient),
      ),
    ]);

    await expect(page.getByText('前回 36.5')).toBeVisible();
    await expect(getBodyInput(page)).toBeFocused();
    await expect(getBodyInput(page)).toHaveValue(expected);
  });

  test("the last record's text can be added to the body", async ({
    station,
    patient,
    openDevice,
  }) => {
    await createPreviousRecord(station, patient, { body: '保湿剤を塗布。' });
    const { page } = await openDevice(station.nurse);
    await openVisit(page);
    await typeBody(page, '発赤は軽快。');

    await getButton(page, '前回の記録').click();
    await getButton(page, '本文に追加する').click();

    await expect(getBodyInput(page)).toHaveValue(
      '発赤は軽快。\n保湿剤を塗布。',
    );
  });
});
