import { getBodyInput } from '../support/editorActions';
import { expect } from '../support/fixtures';
import { parseTime } from '../support/scheduleData';
import { startClockAt } from '../support/time';
import { defineScreenshots } from './capture';
import { createEdgeCaseDay, createNurseDay } from './sampleSchedules';

defineScreenshots('home', async ({ station, openDevice, captureScreen, t }) => {
  await createNurseDay(station);
  await createEdgeCaseDay(station);
  const { page, setOnline } = await openDevice(
    station.nurse,
    startClockAt(parseTime('12:25')),
  );
  const selectWeekday = (index: number) =>
    page.getByRole('radio').nth(index).click();
  await expect(page.getByTestId('next-visit')).toContainText('仙骨部');
  await captureScreen(page, 'home');

  await selectWeekday(4);
  await page.getByText('前田 博').waitFor();
  await captureScreen(page, 'home-other-date');

  await page.getByTestId('date-picker').click();
  await captureScreen(page, 'home-calendar');
  await page
    .getByRole('button', { name: t('common.today'), exact: true })
    .click();

  await setOnline(false);
  await page.getByRole('button', { name: t('home.startRecord') }).click();
  await getBodyInput(page, t).fill('食欲あり。');
  await expect(page.getByTestId('home')).toContainText(
    t('home.continueRecord'),
  );
  await page.reload();
  await page.getByRole('button', { name: t('home.continueRecord') }).waitFor();
  await captureScreen(page, 'home-offline-draft');

  await selectWeekday(5);
  await page.getByText(t('common.query.notDownloadedTitle')).waitFor();
  await captureScreen(page, 'home-not-downloaded');
});

defineScreenshots(
  'empty home',
  async ({ station, openDevice, captureScreen, t }) => {
    const nurse = await openDevice(
      station.nurse,
      startClockAt(parseTime('8:00')),
    );
    await nurse.page.getByText(t('home.empty.today')).waitFor();
    await captureScreen(nurse.page, 'home-empty');
    await nurse.setOnline(false);
    await nurse.page.getByText(t('sync.badge.offline')).waitFor();
    await captureScreen(nurse.page, 'home-empty-offline');

    const admin = await openDevice(
      station.admin,
      startClockAt(parseTime('8:00')),
    );
    await admin.page.getByText(t('home.setup.title')).waitFor();
    await captureScreen(admin.page, 'home-setup');
  },
);
