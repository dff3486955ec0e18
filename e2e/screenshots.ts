import { type Page, test } from '@playwright/test';
import { LOCALES } from '@/lib/settings/locale';
import { SCENES } from './scenes';
import { openScene, waitForTransitions } from './support/scene';

const BROWSER_LOCALES = { en: 'en-GB', de: 'de-DE', fr: 'fr-FR' };
const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];

async function emulatePhone(page: Page, { width, height, insets }: (typeof PHONES)[number]) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

test.use({ deviceScaleFactor: 2 });

for (const locale of LOCALES) {
  for (const phone of PHONES) {
    test.describe(`${locale} ${phone.width}`, () => {
      test.use({ locale: BROWSER_LOCALES[locale] });
      for (const scene of SCENES) {
        test(scene.name, async ({ page }) => {
          await emulatePhone(page, phone);
          await openScene(page, scene, locale);
          const pathPrefix = `screenshots/${scene.name}.${locale}.${phone.width}`;
          await page.screenshot({ path: `${pathPrefix}.light.png` });
          await page.emulateMedia({ colorScheme: 'dark' });
          await waitForTransitions(page);
          await page.screenshot({ path: `${pathPrefix}.dark.png` });
        });
      }
    });
  }
}
