import { expect } from './support/fixtures';
import { pressButton, selectOption } from './support/locators';
import { getVisitTile, startDrag } from './support/scheduleActions';
import { parseTime, scheduleVisit } from './support/scheduleData';
import { test } from './support/scheduleFixtures';
import { listStoredStarts, listStoredVisits } from './support/serverReads';

test('the day view opens at the working day', async ({ openSchedule }) => {
  const { page } = await openSchedule();

  await expect(page.getByText('9:00', { exact: true })).toBeInViewport();
  await expect(page.getByText('8:00', { exact: true })).not.toBeInViewport();
});

test('an empty slot opens the form at its time', async ({ openSchedule }) => {
  const { page } = await openSchedule();
  const label = (await page.getByText('11:00', { exact: true }).boundingBox())!;

  await page.mouse.click(200, label.y + label.height, { delay: 150 });

  await expect(
    page.getByRole('button', { name: '開始時刻・11:00' }),
  ).toBeVisible();
});

test('overlapping visits sit side by side', async ({
  station,
  openSchedule,
}) => {
  await scheduleVisit(station, '山田 花子', '10:00');
  await scheduleVisit(station, '伊藤 茂', '10:30');
  const { page } = await openSchedule();

  const first = (await getVisitTile(page, '山田 花子').boundingBox())!;
  const second = (await getVisitTile(page, '伊藤 茂').boundingBox())!;

  expect(second.x).toBeGreaterThanOrEqual(first.x + first.width);
});

test("the all-staff week adds colleagues' visits", async ({
  station,
  openSchedule,
}) => {
  await scheduleVisit(station, '山田 花子', '10:00', {
    staffId: station.admin.profile.id,
  });
  const { page } = await openSchedule();
  await selectOption(page, '週');
  await expect(getVisitTile(page, '山田 花子')).toBeHidden();

  await selectOption(page, '全員');

  await expect(getVisitTile(page, '山田 花子')).toBeVisible();
});

test('the week view names its holidays', async ({ openSchedule }) => {
  const { page } = await openSchedule();

  await selectOption(page, '週');

  await expect(page.getByText('1/12 成人の日')).toBeVisible();
});

test.describe('dragging a visit at 11:00', () => {
  test.beforeEach(({ station }) =>
    scheduleVisit(station, '山田 花子', '11:00'),
  );

  test('snaps to 5 minutes, and can be undone', async ({
    station,
    openSchedule,
  }) => {
    const { page } = await openSchedule();

    await startDrag(page, getVisitTile(page, '山田 花子'), { minutes: 44 });
    await expect(page.getByTestId('drag-preview')).toContainText(
      '11:45〜12:45',
    );
    await page.mouse.up();
    await expect
      .poll(() => listStoredStarts(station))
      .toEqual(['1/14（水）11:45']);
    await pressButton(page, '元に戻す');

    await expect
      .poll(() => listStoredStarts(station))
      .toEqual(['1/14（水）11:00']);
  });

  test('does not open the form after a short move', async ({
    openSchedule,
  }) => {
    const { page } = await openSchedule();

    await startDrag(page, getVisitTile(page, '山田 花子'), { minutes: 10 });
    await page.mouse.up();

    await expect(page.getByRole('button', { name: '元に戻す' })).toBeVisible();
    await expect(page.getByRole('button', { name: '保存する' })).toBeHidden();
  });

  test('warns of a clash before the drop', async ({
    station,
    openSchedule,
  }) => {
    await scheduleVisit(station, '伊藤 茂', '9:00');
    const { page } = await openSchedule();

    await startDrag(page, getVisitTile(page, '山田 花子'), { minutes: -75 });

    await expect(
      page.getByText('伊藤 茂さんの訪問と15分重なります'),
    ).toBeVisible();
  });

  test('scrolls while it is held at the bottom edge', async ({
    openSchedule,
  }) => {
    const { page } = await openSchedule();
    const timeline = (await page.getByTestId('timeline').boundingBox())!;
    await startDrag(page, getVisitTile(page, '山田 花子'), {});

    await page.mouse.move(200, timeline.y + timeline.height - 4, { steps: 5 });

    await expect(page.getByTestId('drag-preview')).toContainText(/花子23:\d\d/);
  });

  test('saves nothing when the system cancels the gesture', async ({
    station,
    openSchedule,
  }) => {
    const { page } = await openSchedule();
    const tile = getVisitTile(page, '山田 花子');
    await startDrag(page, tile, { minutes: 60 });

    await tile.dispatchEvent('pointercancel', {
      pointerId: 1,
      pointerType: 'mouse',
    });

    await expect(page.getByTestId('drag-preview')).toBeHidden();
    await expect(tile).toHaveAccessibleName(/11:00〜12:00/);
    expect(await listStoredVisits(station)).toMatchObject([{ version: 1 }]);
  });

  test("to a colleague's column reassigns it", async ({
    station,
    openSchedule,
  }) => {
    const { page } = await openSchedule();
    await selectOption(page, '全員');
    await expect(page.getByTestId('empty-slots')).toHaveCount(2);

    await startDrag(page, getVisitTile(page, '山田 花子'), { x: 160 });
    await page.mouse.up();

    await expect
      .poll(() => listStoredVisits(station))
      .toMatchObject([{ staffId: station.admin.profile.id }]);
  });
});

test('a visit that crosses midnight continues on the next day', async ({
  station,
  openSchedule,
}) => {
  await scheduleVisit(station, '山田 花子', '23:30', {
    start: parseTime('23:30', '2026-01-13'),
    durationMin: 70,
  });

  const { page } = await openSchedule();

  await expect(getVisitTile(page, '山田 花子')).toHaveAccessibleName(
    /23:30〜0:40・1\/13（火）/,
  );
});
