import type { FileChooser, Page } from '@playwright/test';
import {
  fillRecord,
  getBodyInput,
  openVisit,
  submitRecord,
  takePhoto,
  tapVisit,
} from './support/editorActions';
import { expect, test } from './support/editorFixtures';
import { getButton } from './support/locators';
import { getVisitRecord } from './support/serverReads';

const BODY = '仙骨部に発赤あり。';

function getPhotoTile(page: Page, state = '') {
  return page.getByRole('button', { name: new RegExp(`^写真1・.*${state}`) });
}

async function pickFile(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, '選ぶ').click();
  await (
    await chooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function createPng(page: Page, width: number, height: number) {
  const dataUri = await page.evaluate(
    size => Object.assign(document.createElement('canvas'), size).toDataURL(),
    { width, height },
  );
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

test('acceptance check 9: a photo taken offline is pending, then uploaded after reconnect', async ({
  station,
  visit,
  openDevice,
}) => {
  const { page, setOnline } = await openDevice(station.nurse);
  await fillRecord(page, BODY);
  await setOnline(false);
  await takePhoto(page);
  await submitRecord(page);

  await tapVisit(page);
  await expect(getPhotoTile(page, '送信待ち')).toBeVisible();
  await setOnline(true);

  await expect(getPhotoTile(page, '送信済み')).toBeVisible();
  expect((await getVisitRecord(station, visit)).photos).toHaveLength(1);
});

test('a photo and its caption are uploaded after a restart', async ({
  station,
  visit,
  openDevice,
}) => {
  const { page, setOnline } = await openDevice(station.nurse);
  await fillRecord(page, BODY);
  await takePhoto(page);
  await getPhotoTile(page).click();
  await getButton(page, '説明をつける').click();
  await page.getByRole('textbox', { name: '写真の説明' }).fill('仙骨部');
  await getButton(page, '決定').click();
  await getButton(page, '閉じる').click();
  await setOnline(false);
  await submitRecord(page);

  await page.reload();
  await setOnline(true);

  await expect
    .poll(() => getVisitRecord(station, visit))
    .toMatchObject({ photos: [{ caption: '仙骨部' }] });
});

test('an uploaded photo is removed from its record', async ({
  station,
  visit,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await fillRecord(page, BODY);
  await takePhoto(page);
  await submitRecord(page);
  await expect(page.getByText('保存済み')).toBeVisible();
  await openVisit(page);

  await getPhotoTile(page, '送信済み').click();
  await getButton(page, '削除').click();
  await getButton(page, '写真を削除').click();
  await submitRecord(page);

  await expect
    .poll(() => getVisitRecord(station, visit))
    .toMatchObject({ photos: [] });
});

test('a failed photo is retried from its banner', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await page.route(
    '**/records/*/photos',
    route =>
      route.fulfill({
        status: 413,
        json: { code: 'payload_too_large', message: '' },
      }),
    { times: 1 },
  );
  await fillRecord(page, BODY);
  await takePhoto(page);
  await submitRecord(page);
  await tapVisit(page);
  await expect(getPhotoTile(page, '送信失敗')).toBeVisible();

  await page.getByText('タップして再送').click();

  await expect(getPhotoTile(page, '送信済み')).toBeVisible();
});

test('a denied camera links to system settings and leaves the library available', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await openVisit(page);
  await page.evaluate(() => {
    window.standIns.isCameraPermitted = false;
  });

  await getButton(page, '撮影').click();
  await getButton(page, '設定を開く').click();
  await pickFile(page, await createPng(page, 40, 20));

  expect(await page.evaluate(() => window.standIns.openedSettingsCount)).toBe(
    1,
  );
  await expect(getPhotoTile(page, '送信待ち')).toBeVisible();
});

test('a large image of another format named .jpg is stored downsized', async ({
  station,
  visit,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await fillRecord(page, BODY);
  await pickFile(page, await createPng(page, 4096, 2048));
  await expect(getPhotoTile(page)).toBeVisible();

  await submitRecord(page);

  await expect
    .poll(() => getVisitRecord(station, visit))
    .toMatchObject({ photos: [{ width: 2048, height: 1024 }] });
});

test('a file that is not an image is refused with a message', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await openVisit(page);

  await pickFile(page, Buffer.from('not an image'));

  await expect(page.getByText('この写真を取り込めませんでした')).toBeVisible();
});

test('the viewer zooms in by double tap and out by its button', async ({
  station,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await openVisit(page);
  await takePhoto(page);
  await getPhotoTile(page).click();
  const image = page.getByRole('dialog').getByLabel('写真', { exact: true });
  const getScale = async () =>
    (await image.boundingBox())!.width / page.viewportSize()!.width;

  await image.dblclick({ delay: 30 });
  await expect.poll(getScale).toBeCloseTo(2.5);
  await getButton(page, '縮小').click();

  await expect.poll(getScale).toBeCloseTo(1);
});

test.describe('while the library has not yet returned its photos', () => {
  let page: Page;
  let chooser: FileChooser;

  test.beforeEach(async ({ station, openDevice }) => {
    ({ page } = await openDevice(station.nurse));
    await openVisit(page);
    [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      getButton(page, '選ぶ').click(),
    ]);
  });

  test('Submit is disabled', async () => {
    await expect(getButton(page, '提出する')).toBeDisabled();
  });

  test('Keep as draft waits for the photos', async () => {
    const buffer = await createPng(page, 40, 20);
    await getButton(page, '戻る').click();
    await expect(getButton(page, '下書きに残す')).toBeDisabled();

    await chooser.setFiles({
      name: 'photo.png',
      mimeType: 'image/png',
      buffer,
    });
    await getButton(page, '下書きに残す').click();
    await expect(getBodyInput(page)).toBeHidden();
    await openVisit(page);

    await expect(getPhotoTile(page)).toBeVisible();
  });
});
