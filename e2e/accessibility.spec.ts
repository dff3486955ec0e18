import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import { sizes } from '@/theme/tokens';
import { SCENES } from './scenes';
import { openScene } from './support/scene';

const CONTROL_SELECTOR =
  '[role=button], [role=radio], [role=switch], [role=checkbox], [role=tab], [role=link], input';

const SMALLEST_PHONE = { width: 320, height: 568 };

/** Text that is still fading in has too little contrast, so a finding has to persist. */
const POLL_OPTIONS = { timeout: 30_000 };

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

function listSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.offsetWidth > 0)
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map((control) => control.ariaLabel ?? control.textContent),
    sizes.touchTarget
  );
}

for (const scene of SCENES) {
  test(`${scene.name} is accessible in both themes`, async ({ page }) => {
    await openScene(page, scene, 'en');
    expect(await listSmallTargets(page)).toEqual([]);
    await expect.poll(() => listSeriousViolations(page), POLL_OPTIONS).toEqual([]);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect.poll(() => listSeriousViolations(page), POLL_OPTIONS).toEqual([]);
    await page.setViewportSize(SMALLEST_PHONE);
    await expect.poll(() => listSmallTargets(page)).toEqual([]);
  });
}
