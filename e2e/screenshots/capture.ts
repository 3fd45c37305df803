import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '../../src/i18n';
import { expect, test, type Fixtures } from '../support/fixtures';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const SETTLE_TIME_MS = 350;
const LOCALES = { ja: 'ja-JP', en: 'en-US' };

interface ScreenshotContext extends Fixtures {
  captureScreen(page: Page, name: string): Promise<void>;
  /** Translates to the language of the devices that `openDevice` opens. */
  t: TFunction;
}

/**
 * Scales all text as the phone's font setting does. react-native-web drops the props that cap the
 * scale, so they are read from the React components that render each element.
 */
function setFontScale(page: Page, scale: number) {
  return page.evaluate(fontScale => {
    for (const element of document.querySelectorAll<HTMLElement>(
      '[dir="auto"]',
    )) {
      const fiberKey = Object.keys(element).find(key =>
        key.startsWith('__reactFiber'),
      );
      let cappedScale = fontScale;
      let fiber = Reflect.get(element, fiberKey!).return;
      while (fiber && typeof fiber.type !== 'string') {
        const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } =
          fiber.memoizedProps ?? {};
        cappedScale = Math.min(
          cappedScale,
          allowFontScaling ? maxFontSizeMultiplier : 1,
        );
        fiber = fiber.return;
      }
      element.style.zoom = String(cappedScale);
    }
  }, scale);
}

async function captureLargeText(page: Page, path: string) {
  await setFontScale(page, 2);
  await page.screenshot({ path });
  await setFontScale(page, 1);
}

/**
 * Declares one test per language. `captureScreen` saves `screenshots/<language>-<width>/<name>.png` at
 * each size and checks the screen with axe.
 */
export function defineScreenshots(
  title: string,
  run: (context: ScreenshotContext) => Promise<void>,
) {
  for (const [language, locale] of Object.entries(LOCALES)) {
    test(`${title} (${language})`, async ({ backend, station, openDevice }) => {
      async function captureScreen(page: Page, name: string) {
        for (const viewport of VIEWPORTS) {
          await page.setViewportSize(viewport);
          await page.waitForTimeout(SETTLE_TIME_MS);
          await page.screenshot({
            path: `screenshots/${language}-${viewport.width}/${name}.png`,
          });
        }
        if (language === 'ja') {
          await captureLargeText(page, `screenshots/ja-large-text/${name}.png`);
        }
        const { violations } = await new AxeBuilder({ page })
          .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
          // Scrolling with a hardware keyboard is a property of the browser, not of the phone.
          .disableRules('scrollable-region-focusable')
          .analyze();
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            name,
          )
          .toEqual([]);
      }

      await run({
        backend,
        station,
        captureScreen,
        t: i18n.getFixedT(language),
        openDevice: (session, options) =>
          openDevice(session, { locale, ...options }),
      });
    });
  }
}
