import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from '@/e2e/support/chromium';
import { ICON_PICTURES } from './artwork/app-icons';
import { WIDGET_PREVIEWS } from './artwork/widget-previews';

const FONT_PATH = require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
const PAGE_STYLE = `<style>
  @font-face { font-family: Inter; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}) }
  body > svg { position: fixed; inset: 0 }
</style>`;

/** Renders the icons, the splash image and the widget previews into assets/. */
async function renderArtwork() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { path, width, height = width, svg } of [...ICON_PICTURES, ...WIDGET_PREVIEWS]) {
    await page.setViewportSize({ width, height });
    await page.setContent(PAGE_STYLE + svg);
    await page.screenshot({ path, omitBackground: true });
    console.log(path);
  }
  await browser.close();
}

renderArtwork();
