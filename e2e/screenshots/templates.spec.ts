import type { ParseKeys } from 'i18next';
import { getData } from '../../dev/client/apiClient';
import { getButton, pressButton, getField, getTab } from '../support/locators';
import { defineScreenshots } from './capture';

defineScreenshots(
  'templates',
  async ({ station, openDevice, captureScreen, t }) => {
    const { api } = station.admin;
    const { page } = await openDevice(station.admin);
    const pressLabel = (key: ParseKeys) => pressButton(page, t(key));
    await getTab(page, t('common.tabs.Templates')).click();
    await page.getByText(t('templates.empty.title')).waitFor();
    await captureScreen(page, 'templates-empty');

    await pressLabel('templates.starter.add');
    await page.getByText(t('templates.starter.added')).waitFor();
    await page
      .getByText(t('templates.starter.added'))
      .waitFor({ state: 'hidden' });
    await captureScreen(page, 'templates');

    await pressLabel('templates.add');
    await pressLabel('common.save');
    await captureScreen(page, 'template-form-errors');
    await pressLabel('common.back');

    await getButton(page, /^基本観察/).click();
    await captureScreen(page, 'template-form');
    await getButton(page, /^皮膚の状態 /).click();
    await getButton(page, t('templates.item.remove')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'template-form-item');
    await pressLabel('templates.delete.action');
    await captureScreen(page, 'template-deletion');
    await pressLabel('common.cancel');

    const { items: templates } = await getData(api.GET('/templates'));
    const [{ id, version, name, category, items }] = templates;
    await api.PUT('/templates/{id}', {
      params: { path: { id } },
      body: { version, name, category, items: items.slice(0, 3) },
    });
    await getField(page, t('templates.category')).fill('毎回');
    await pressLabel('common.save');
    await getButton(page, t('templates.conflict.overwrite')).waitFor();
    await captureScreen(page, 'template-conflict');
  },
);
