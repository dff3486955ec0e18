import { expect, type Page } from '@playwright/test';
import type { Locale } from '@/lib/settings/locale';
import { openPreview, type Preview, type PreviewOptions } from './preview';

const TRANSITION_MS = 500;

/** One state of one screen. Each scene is photographed and checked for accessibility. */
export interface Scene extends PreviewOptions {
  name: string;
  /** Leads from the first screen to the state. */
  prepare?(preview: Preview): Promise<unknown>;
}

export function waitForTransitions(page: Page): Promise<void> {
  return page.waitForTimeout(TRANSITION_MS);
}

/** Runs in the page. Long timeouts never fire, so that a toast stays for as long as it is examined. */
function suspendLongTimeouts() {
  const startTimeout = window.setTimeout;
  Object.assign(window, {
    setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
      delayMs >= 2000 ? 0 : startTimeout(handler, delayMs, ...args),
  });
}

export async function openScene(page: Page, scene: Scene, locale: Locale): Promise<void> {
  const preview = await openPreview(page, scene, locale);
  await expect(page.getByRole('button').first()).toBeVisible({ timeout: 60_000 });
  await page.evaluate(suspendLongTimeouts);
  // For a scene that reloads the page.
  await page.addInitScript(suspendLongTimeouts);
  await scene.prepare?.(preview);
  await waitForTransitions(page);
}
