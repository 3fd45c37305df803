import { expect, type Locator, type Page } from '@playwright/test';
import { applyBilling, submitRecord, typeBody } from './editorActions';
import { pressButton, selectOption } from './locators';
import { translateToJapanese } from './translation';

/** Returns the schedule's tile of the visit to `patientName`. */
export function getVisitTile(page: Page, patientName: string) {
  return page
    .getByTestId('visit-tile')
    .and(page.getByRole('button', { name: patientName }));
}

/** Long-presses `tile` and moves it by `minutes` and `x` points, without releasing it. */
export async function startDrag(
  page: Page,
  tile: Locator,
  { minutes = 0, x = 0 },
) {
  await tile.hover();
  const box = (await tile.boundingBox())!;
  const column = (await page.getByTestId('empty-slots').first().boundingBox())!;
  const origin = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.down();
  await expect(page.getByTestId('drag-preview')).toBeVisible();
  await page.mouse.move(
    origin.x + x,
    origin.y + (minutes * column.height) / (24 * 60),
    { steps: 5 },
  );
}

export async function selectStartTime(page: Page, time: string) {
  const [hour, minute] = time.split(':').map(Number);
  await pressButton(page, /^開始時刻/);
  await selectOption(page, `${hour}時`);
  await selectOption(page, `${minute}分`);
  await pressButton(page, '決定');
}

/** Opens the form for a new visit to `patientName` at `time`. */
export async function fillNewVisit(
  page: Page,
  patientName: string,
  time: string,
) {
  await pressButton(page, '訪問を追加');
  await pressButton(page, /^利用者/);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: patientName })
    .click();
  await selectStartTime(page, time);
}

/** Submits a record of the visit to `patientName`, from the schedule back to the schedule. */
export async function recordScheduledVisit(
  page: Page,
  patientName: string,
  t = translateToJapanese,
) {
  await getVisitTile(page, patientName).click();
  await pressButton(page, t('schedule.form.openRecord'));
  await typeBody(page, '状態は安定。', t);
  await applyBilling(page, t);
  await submitRecord(page, t);
  await pressButton(page, t('common.back'));
}
