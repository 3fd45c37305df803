import type { Page } from '@playwright/test';
import {
  getTab,
  pressButton,
  pressButtonContaining,
  selectOption,
} from '../support/locators';
import {
  getVisitTile,
  recordScheduledVisit,
  startDrag,
} from '../support/scheduleActions';
import { parseTime, scheduleVisit } from '../support/scheduleData';
import { setStaffActive, updateVisit } from '../support/serverWrites';
import { waitUntilCached } from '../support/syncActions';
import { startClockAt } from '../support/time';
import { defineScreenshots } from './capture';
import {
  createAllStaffWeek,
  createEdgeCaseDay,
  createNurseDay,
} from './sampleSchedules';

async function openSchedule(page: Page, tabName: string) {
  await getTab(page, tabName).click();
  await getVisitTile(page, '山田 花子').waitFor();
}

defineScreenshots(
  'schedule',
  async ({ station, openDevice, captureScreen, t }) => {
    await createNurseDay(station);
    await createEdgeCaseDay(station);
    await createAllStaffWeek(station);
    const { page, setOnline } = await openDevice(
      station.nurse,
      startClockAt(parseTime('12:25')),
    );
    await openSchedule(page, t('common.tabs.Schedule'));
    await captureScreen(page, 'schedule-day');

    await startDrag(page, getVisitTile(page, '山田 花子'), { minutes: -135 });
    await captureScreen(page, 'schedule-drag');
    await page.mouse.up();
    await captureScreen(page, 'schedule-undo');

    await page.getByRole('radio').filter({ hasText: '15' }).click();
    await captureScreen(page, 'schedule-day-overlap');
    await page.getByRole('radio').filter({ hasText: '14' }).click();

    await pressButton(page, t('schedule.reassign.title'));
    await page.getByRole('radio', { name: '高木 遥' }).last().click();
    await captureScreen(page, 'schedule-reassign');
    await page.keyboard.press('Escape');

    await selectOption(page, t('schedule.period.week'));
    await captureScreen(page, 'schedule-week');
    await selectOption(page, t('schedule.scope.all'));
    await getVisitTile(page, '小林 清').first().waitFor();
    await captureScreen(page, 'schedule-week-all-staff');
    await page.getByTestId('week-roster').evaluate(list => {
      list.scrollTop = 640;
    });
    await captureScreen(page, 'schedule-week-all-staff-scrolled');
    await selectOption(page, t('schedule.period.day'));
    await captureScreen(page, 'schedule-day-all-staff');

    await setOnline(false);
    await page.reload();
    await openSchedule(page, t('common.tabs.Schedule'));
    await captureScreen(page, 'schedule-offline');
  },
);

defineScreenshots(
  'visit form',
  async ({ station, openDevice, captureScreen, t }) => {
    const visit = await createNurseDay(station);
    const { page, setOnline } = await openDevice(
      station.nurse,
      startClockAt(parseTime('12:25')),
    );
    await openSchedule(page, t('common.tabs.Schedule'));
    const saveForm = () => pressButton(page, t('common.save'));

    await pressButton(page, t('schedule.addVisit'));
    await captureScreen(page, 'visit-new');
    await page.getByRole('textbox').fill('91');
    await saveForm();
    await captureScreen(page, 'visit-new-errors');
    await page
      .getByText(t('schedule.form.patientPlaceholder'), { exact: true })
      .click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: '伊藤 茂' })
      .click();
    await selectOption(page, '60');
    await selectOption(page, t('schedule.form.repeatWeekly'));
    await page.getByRole('radio').last().click();
    await captureScreen(page, 'visit-new-weekly');
    await page.getByRole('button', { name: '山田 花子' }).click();
    await captureScreen(page, 'visit-warnings');
    await page.keyboard.press('Escape');
    await pressButton(page, t('common.back'));
    await pressButton(page, t('common.leave.confirm'));

    await getVisitTile(page, '鈴木 一郎').click();
    await captureScreen(page, 'visit-recorded');
    await pressButton(page, t('common.back'));

    await getVisitTile(page, '山田 花子').click();
    await selectOption(page, '30');
    await captureScreen(page, 'visit-edit');
    await page.getByRole('button', { name: '佐藤 美咲' }).click();
    await captureScreen(page, 'visit-staff');
    await page.keyboard.press('Escape');
    const movedVisit = await updateVisit(station.admin, visit, {
      start: parseTime('14:00'),
    });
    await saveForm();
    await page.getByText(t('schedule.stale.message')).waitFor();
    await captureScreen(page, 'visit-conflict');
    await pressButton(page, t('schedule.stale.keepCurrent'));

    await getVisitTile(page, '山田 花子').click();
    await pressButton(page, t('schedule.cancel.action'));
    await captureScreen(page, 'visit-cancel');
    await setOnline(false);
    await pressButton(page, t('schedule.cancel.confirm'));
    await page.getByText(t('schedule.queued')).waitFor();
    await captureScreen(page, 'visit-cancelled');
    await pressButton(page, t('common.back'));

    await updateVisit(station.admin, movedVisit, { durationMin: 40 });
    await setOnline(true);
    const refusalBanner = page.getByRole('button', {
      name: t('schedule.refused', { name: '山田 花子' }),
    });
    await refusalBanner.waitFor();
    await captureScreen(page, 'schedule-refused');
    await refusalBanner.click();
    await captureScreen(page, 'visit-queued-conflict');
  },
);

defineScreenshots(
  'refused visits',
  async ({ station, openDevice, captureScreen, t }) => {
    const colleague = await station.addStaff('高木 遥');
    const patient = await station.createPatient({ name: '伊藤 茂' });
    const visit = await scheduleVisit(station, '山田 花子', '13:00');
    const { page, setOnline } = await openDevice(
      station.nurse,
      startClockAt(parseTime('10:00')),
    );
    await waitUntilCached(page, patient);
    await openSchedule(page, t('common.tabs.Schedule'));
    await selectOption(page, t('schedule.scope.all'));
    await page.getByText('高木').first().waitFor();
    await setOnline(false);
    await getVisitTile(page, '山田 花子').click();
    await selectOption(page, '30');
    await pressButton(page, t('common.save'));
    await pressButton(page, t('schedule.addVisit'));
    await pressButtonContaining(page, t('schedule.form.patientPlaceholder'));
    await page
      .getByRole('dialog')
      .getByRole('button', { name: '伊藤 茂' })
      .click();
    await pressButtonContaining(page, '佐藤 美咲');
    await pressButton(page, /^高木 遥/);
    await pressButton(page, t('common.save'));
    await recordScheduledVisit(page, '伊藤 茂', t);
    await setStaffActive(station, colleague, false);
    await station.submitRecord(visit, {}, station.admin);
    await setOnline(true);

    await pressButton(page, t('schedule.refused', { name: '山田 花子' }));
    await page.getByText(t('schedule.form.recordedNote')).waitFor();
    await page
      .getByText(t('editor.outcome.submitted.queued'))
      .waitFor({ state: 'hidden' });
    await captureScreen(page, 'visit-refused-recorded');
    await pressButton(page, t('common.back'));
    await pressButton(page, t('schedule.refused', { name: '伊藤 茂' }));
    await captureScreen(page, 'visit-refused-with-record');
  },
);

defineScreenshots(
  'reassignment without visits',
  async ({ station, openDevice, captureScreen, t }) => {
    const colleague = await station.addStaff('高木 遥');
    const visit = await scheduleVisit(station, '山田 花子', '13:00');
    await scheduleVisit(station, '伊藤 茂', '15:00', {
      staffId: colleague.profile.id,
    });
    const { page } = await openDevice(
      station.nurse,
      startClockAt(parseTime('12:25')),
    );
    await openSchedule(page, t('common.tabs.Schedule'));
    await pressButton(page, t('schedule.reassign.title'));
    await selectOption(page, '中村 恵');
    await updateVisit(station.admin, visit, { status: 'cancelled' });
    await page
      .getByText(t('schedule.reassign.noVisitsLeft', { name: '佐藤 美咲' }))
      .waitFor();
    await captureScreen(page, 'schedule-reassign-no-visits');
  },
);

defineScreenshots(
  'future visits',
  async ({ station, openDevice, captureScreen, t }) => {
    await scheduleVisit(station, '山田 花子', '13:00', { repeatWeeks: 8 });
    const { page } = await openDevice(
      station.nurse,
      startClockAt(parseTime('8:00')),
    );
    await getTab(page, t('common.tabs.Patients')).click();
    await pressButton(page, /^山田 花子/);
    await pressButton(page, t('common.edit'));
    await selectOption(page, t('patients.status.hospitalized'));
    await pressButton(page, t('common.save'));
    await page.getByText(t('schedule.cancelFuture.title')).waitFor();
    await captureScreen(page, 'visit-cancel-future');
  },
);
