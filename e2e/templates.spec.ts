import type { Page } from '@playwright/test';
import { getData } from '../dev/client/apiClient';
import { test as base, expect } from './support/fixtures';
import { getButton, getField, getTab } from './support/locators';
import { listTemplates } from './support/serverReads';
import type { Station } from './support/station';

const STARTER_NAMES = [
  '基本観察',
  '褥瘡・創傷ケア',
  '服薬',
  '排泄',
  'リハビリ',
];
const TEMPLATE = {
  name: '観察',
  items: [
    { label: '意識清明', text: '意識清明。' },
    { label: '転倒なし', text: '転倒なし。' },
    { label: '浮腫なし', text: '浮腫なし。' },
  ],
};

const test = base.extend<{ listPage: Page }>({
  listPage: async ({ station, openDevice }, provide) => {
    const { page } = await openDevice(station.admin);
    await getTab(page, '定型文').click();
    await provide(page);
  },
});

async function openNewTemplate(station: Station, page: Page) {
  const template = await getData(
    station.admin.api.POST('/templates', { body: TEMPLATE }),
  );
  await getButton(page, /^観察/).click();
  return { template, params: { path: { id: template.id } } };
}

async function saveTemplate(page: Page, buttonName = '保存する') {
  await getButton(page, buttonName).click();
  await expect(page.getByText('保存しました')).toBeVisible();
}

/** Renames the template to 自分の観察, and saves it after another device has renamed it. */
async function causeConflict(station: Station, page: Page) {
  const { template, params } = await openNewTemplate(station, page);
  await getField(page, '名前').fill('自分の観察');
  await station.admin.api.PUT('/templates/{id}', {
    params,
    body: { ...TEMPLATE, name: '別の観察', version: template.version },
  });
  await getButton(page, '保存する').click();
}

test('the starter set is added once after a lost response', async ({
  station,
  listPage: page,
}) => {
  await page.route('**/api/templates', async route => {
    if (route.request().postData()?.includes('"name":"服薬"')) {
      await route.fetch();
      await route.abort();
    } else {
      await route.fallback();
    }
  });
  await getButton(page, '基本セットを追加').click();
  await expect(page.getByText('通信できません')).toBeVisible();

  await getButton(page, '基本セットから排泄、リハビリを追加').click();

  await expect(page.getByText('基本セットを追加しました')).toBeVisible();
  const actual = await listTemplates(station);
  expect(actual.map(({ name }) => name)).toEqual(STARTER_NAMES);
});

test('a new template with choices previews each sentence and is saved', async ({
  station,
  listPage: page,
}) => {
  await getButton(page, '自分で作成する').click();

  await getField(page, '名前').fill('皮膚');
  await getField(page, '項目名').fill('皮膚の状態');
  await getField(page, '選択肢').fill('発赤、創傷\n');
  await expect(page.getByText('皮膚の状態：発赤。')).toBeVisible();
  await expect(page.getByText('皮膚の状態：創傷。')).toBeVisible();
  await saveTemplate(page);

  await expect(getButton(page, /^皮膚.*1項目/)).toBeVisible();
  const [actual] = await listTemplates(station);
  expect(actual.items).toEqual([
    { label: '皮膚の状態', text: '', choices: ['発赤', '創傷'] },
  ]);
});

test('adding a choice keeps the stored choices', async ({
  station,
  listPage: page,
}) => {
  const choices = ['あり、効果なし', 'なし'];
  await station.admin.api.POST('/templates', {
    body: { name: '服薬', items: [{ label: '頓服', text: '', choices }] },
  });
  await getButton(page, /^服薬/).click();
  await getButton(page, /^頓服 /).click();

  await getField(page, '選択肢').fill('あり、効果なし\nなし、不明');
  await saveTemplate(page);

  const [{ items }] = await listTemplates(station);
  expect(items[0].choices).toEqual([...choices, '不明']);
});

test('an item without a label is marked and keeps its text', async ({
  listPage: page,
}) => {
  await getButton(page, '自分で作成する').click();
  await getField(page, '記録に入る文').fill('転倒なし。');

  await getButton(page, '保存する').click();

  await expect(page.getByText('項目名を入力してください')).toBeVisible();
  await expect(getField(page, '記録に入る文')).toHaveValue('転倒なし。');
});

test('items are moved and deleted', async ({ station, listPage: page }) => {
  await openNewTemplate(station, page);

  await getButton(page, '浮腫なしを上へ').click();
  await getButton(page, /^意識清明 /).click();
  await getButton(page, 'この項目を削除').click();
  await getButton(page, '削除').click();
  await saveTemplate(page);

  const [{ items }] = await listTemplates(station);
  expect(items.map(({ label }) => label)).toEqual(['浮腫なし', '転倒なし']);
});

test('a template with unsaved input is deleted after one confirmation', async ({
  station,
  listPage: page,
}) => {
  await openNewTemplate(station, page);
  await getField(page, '名前').fill('自分の観察');

  await getButton(page, '定型文を削除').click();
  await getButton(page, '削除').click();

  await expect(getButton(page, '基本セットを追加')).toBeVisible();
});

test('a stale edit can overwrite the newer version', async ({
  station,
  listPage: page,
}) => {
  await causeConflict(station, page);

  await saveTemplate(page, '自分の内容で上書きする');

  expect(await listTemplates(station)).toMatchObject([{ name: '自分の観察' }]);
});

test('a stale edit can be replaced by the newer version', async ({
  station,
  listPage: page,
}) => {
  await causeConflict(station, page);

  await getButton(page, '入力を破棄して最新を開く').click();

  await expect(getField(page, '名前')).toHaveValue('別の観察');
});

test('a template deleted during an edit can be saved as a new one', async ({
  station,
  listPage: page,
}) => {
  const { params } = await openNewTemplate(station, page);
  await getField(page, '名前').fill('自分の観察');
  await station.admin.api.DELETE('/templates/{id}', { params });
  await getButton(page, '保存する').click();
  await expect(page.getByText('ほかの端末で削除されました')).toBeVisible();

  await saveTemplate(page);

  expect(await listTemplates(station)).toMatchObject([{ name: '自分の観察' }]);
});
