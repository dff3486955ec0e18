import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import { SCENES } from './scenes';
import { openScene } from './support/scene';

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

for (const scene of SCENES) {
  test(`${scene.name} has no serious accessibility violation in either theme`, async ({ page }) => {
    await openScene(page, scene, 'en');
    expect(await listSeriousViolations(page)).toEqual([]);
    await page.emulateMedia({ colorScheme: 'dark' });
    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
