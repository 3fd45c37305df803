import {
  CODES,
  FIRST_DAY_CODES,
} from '../src/domain/billing/testSupport/codes';
import { openReview } from './support/billingActions';
import {
  billTwoVisits,
  billVisit,
  createInstructedPatient,
} from './support/billingData';
import { listSharedFiles } from './support/deviceControls';
import { expect, test } from './support/fixtures';
import { getButton, getTab } from './support/locators';
import { lockRecord } from './support/serverWrites';
import { createLastMonthInstant, getLastMonth } from './support/time';

function sumCsvColumn(csv: string, columnName: string) {
  const [header, ...rows] = csv
    .trim()
    .split('\r\n')
    .map(line => line.split(','));
  const columnIndex = header.indexOf(columnName);
  return rows.reduce((total, row) => total + Number(row[columnIndex]), 0);
}

test("the CSV's totals equal the review's, without the day before the month", async ({
  station,
  openDevice,
}) => {
  const { patient } = await billTwoVisits(station);
  const carePatient = await createInstructedPatient(station, {
    name: '鈴木 一郎',
    kana: 'すずき いちろう',
    insuranceType: 'longTermCare',
    careLevel: '要介護2',
  });
  await billVisit(
    station,
    carePatient,
    { start: createLastMonthInstant(1, 8) },
    [CODES.careVisit60],
  );
  await lockRecord(
    station,
    await billVisit(
      station,
      patient,
      { start: createLastMonthInstant(0) },
      FIRST_DAY_CODES,
    ),
  );
  const { page } = await openDevice(station.admin);
  await openReview(page);
  await expect(page.getByText('医療保険21,540円')).toBeVisible();
  await expect(page.getByText('介護保険1,125単位')).toBeVisible();

  await getButton(page, 'CSVを書き出す').click();
  await getButton(page, 'CSVを共有する').click();

  await expect
    .poll(() => listSharedFiles(page))
    .toMatchObject([{ fileName: `billing-${getLastMonth()}.csv` }]);
  const [file] = await listSharedFiles(page);
  const csv = Buffer.from(file.base64Content, 'base64').toString();
  expect([
    sumCsvColumn(csv, '金額（円）'),
    sumCsvColumn(csv, '単位数'),
  ]).toEqual([21_540, 1_125]);
});

test("a patient's records reach the share sheet as a PDF", async ({
  station,
  openDevice,
}) => {
  await billTwoVisits(station);
  const { page } = await openDevice(station.nurse);
  await getTab(page, '利用者').click();
  await page.getByRole('button', { name: '山田 花子' }).click();
  await getButton(page, '過去の記録').click();

  await getButton(page, '記録をPDFにする').click();
  await page.getByRole('radio', { name: '先月' }).click();
  await getButton(page, 'PDFを共有する').click();

  await expect
    .poll(() => listSharedFiles(page))
    .toMatchObject([{ mimeType: 'application/pdf' }]);
  const [file] = await listSharedFiles(page);
  expect(Buffer.from(file.base64Content, 'base64').toString('latin1')).toMatch(
    /^%PDF-.*%%EOF\s*$/s,
  );
});
