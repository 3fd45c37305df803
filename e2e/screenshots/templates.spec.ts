import { getData } from '../../dev/client/apiClient';
import { getButton, getField, getTab } from '../support/locators';
import { defineScreenshots } from './capture';

defineScreenshots('templates', async ({ station, openDevice, capture, t }) => {
  const { api } = station.admin;
  const { page } = await openDevice(station.admin);
  const press = key => getButton(page, t(key)).click();
  await getTab(page, t('common.tabs.Templates')).click();
  await page.getByText(t('templates.empty.title')).waitFor();
  await capture(page, 'templates-empty');

  await press('templates.starter.add');
  await page.getByText(t('templates.starter.added')).waitFor();
  await page
    .getByText(t('templates.starter.added'))
    .waitFor({ state: 'hidden' });
  await capture(page, 'templates');

  await press('templates.add');
  await press('common.save');
  await capture(page, 'template-form-errors');
  await press('common.back');

  await getButton(page, /^基本観察/).click();
  await capture(page, 'template-form');
  await getButton(page, /^皮膚の状態 /).click();
  await getButton(page, t('templates.item.remove')).scrollIntoViewIfNeeded();
  await capture(page, 'template-form-item');
  await press('templates.delete.action');
  await capture(page, 'template-deletion');
  await press('common.cancel');

  const { items: templates } = await getData(api.GET('/templates'));
  const [{ id, version, name, category, items }] = templates;
  await api.PUT('/templates/{id}', {
    params: { path: { id } },
    body: { version, name, category, items: items.slice(0, 3) },
  });
  await getField(page, t('templates.category')).fill('毎回');
  await press('common.save');
  await getButton(page, t('templates.conflict.overwrite')).waitFor();
  await capture(page, 'template-conflict');
});
