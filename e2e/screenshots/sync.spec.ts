import type { Visit } from '../../src/api/schema.generated';
import { openSetting } from '../support/accountActions';
import { corruptStoredValue, listStorageKeys } from '../support/deviceControls';
import {
  applyBilling,
  openVisit,
  recordVisit,
  submitRecord,
  takePhoto,
  typeBody,
} from '../support/editorActions';
import { expect } from '../support/fixtures';
import { getButton, getTab } from '../support/locators';
import {
  getIdleBadge,
  getWaitingBadge,
  waitUntilCached,
} from '../support/syncActions';
import { getInstant } from '../support/time';
import { defineScreenshots } from './capture';

const BODY = '意識清明、会話良好。仙骨部に発赤あり。';
const LONG_NAME = '長曽我部 アレクサンドラ・エリザベス・マーガレット美智子';

defineScreenshots('sync', async ({ station, openDevice, captureScreen, t }) => {
  const patients = [];
  const visits: Visit[] = [];
  for (const [index, name] of [
    '山田 花子',
    '伊藤 茂',
    LONG_NAME,
    '渡辺 トミ',
  ].entries()) {
    const patient = await station.createPatient({ name });
    patients.push(patient);
    visits.push(
      await station.createVisit(patient, {
        start: getInstant(9 + index * 2, 0),
      }),
    );
  }
  const { page, setOnline } = await openDevice(station.nurse);
  const settingsTab = getTab(page, t('common.tabs.Settings'));
  await waitUntilCached(page, ...patients);

  await openSetting(page, t('auth.signOut'), t('common.tabs.Settings'));
  await captureScreen(page, 'sync-sign-out');
  await getButton(page, t('common.cancel')).click();
  await setOnline(false);
  await expect(getIdleBadge(page, 'offline', t)).toBeVisible();
  await captureScreen(page, 'sync-outbox-empty-offline');

  await getTab(page, t('common.tabs.Home')).click();
  await openVisit(page, '山田 花子', t);
  await typeBody(page, BODY, t);
  await takePhoto(page, t);
  await applyBilling(page, t);
  await submitRecord(page, t);
  await recordVisit(page, BODY, '伊藤 茂', t);
  await recordVisit(page, BODY, LONG_NAME, t);
  await openVisit(page, '渡辺 トミ', t);
  await typeBody(page, BODY, t);
  await expect.poll(() => listStorageKeys(page, '/draft/')).toHaveLength(1);
  await page.reload();
  await expect(getWaitingBadge(page, 3, t)).toBeVisible();
  await captureScreen(page, 'sync-home-waiting');
  await settingsTab.click();
  await captureScreen(page, 'sync-outbox-waiting');

  await station.submitRecord(visits[1]!);
  await page.route('**/api/records', route =>
    route.request().postDataJSON().visitId === visits[1]!.id
      ? route.continue()
      : route.abort(),
  );
  await setOnline(true);
  const attentionRow = page.getByRole('button', {
    name: t('sync.failure.conflict'),
  });
  await expect(attentionRow).toBeVisible();
  await captureScreen(page, 'sync-outbox-attention');
  await attentionRow.click();
  await captureScreen(page, 'sync-attention-sheet');
  await getButton(page, t('sync.attention.discard')).click();
  await captureScreen(page, 'sync-discard-sheet');
  await getButton(page, t('sync.attention.discardConfirm')).click();
  await getButton(page, t('auth.signOut')).click();
  await captureScreen(page, 'sync-sign-out-unsent');
});

defineScreenshots(
  'unreadable work',
  async ({ station, openDevice, captureScreen, t }) => {
    const { page, setOnline } = await openDevice(station.nurse);
    await waitUntilCached(page);
    for (const name of ['draft/unreadable', 'outbox/unreadable']) {
      await corruptStoredValue(
        page,
        `staff/${station.nurse.profile.id}/${name}`,
      );
    }
    await setOnline(false);
    await page.reload();

    await expect(getButton(page, t('sync.unreadable.erase'))).toBeVisible();
    await captureScreen(page, 'startup-unreadable');
    await getButton(page, t('auth.lock.signIn')).click();
    await expect(page.getByText(t('auth.lock.offline'))).toBeVisible();
    await captureScreen(page, 'startup-sign-in-offline');
    await getButton(page, t('sync.unreadable.erase')).click();
    await captureScreen(page, 'startup-erase-unreadable');
  },
);
