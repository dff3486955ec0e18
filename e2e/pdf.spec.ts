import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { openServiceYear } from './scenes/ministry';
import { openPreview } from './support/preview';

const CASES = [
  { locale: 'en', browserLocale: 'en-US' },
  { locale: 'de', browserLocale: 'de-DE' },
  { locale: 'fr', browserLocale: 'fr-FR' },
  { locale: 'fr', browserLocale: 'fr-CA' },
] as const;

for (const { locale, browserLocale } of CASES) {
  test.describe(browserLocale, () => {
    test.use({ locale: browserLocale });

    test('the service year with extreme figures fits one page', async ({ page }, testInfo) => {
      const preview = await openPreview(page, { sample: 'pioneer,extreme' }, locale);
      await openServiceYear(preview);
      const download = page.waitForEvent('download');
      await preview.tapControl(preview.t('reports.pdf.export'));
      const html = await readFile(await (await download).path(), 'utf8');

      const printPage = await page.context().newPage();
      await printPage.setContent(html);
      const path = testInfo.outputPath('service-year.pdf');
      const pdf = await printPage.pdf({ path, preferCSSPageSize: true });
      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
    });
  });
}
