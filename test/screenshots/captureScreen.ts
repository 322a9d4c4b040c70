import { expect, type Page } from '@playwright/test';
import { listSeriousViolations } from '../support/listSeriousViolations';

const LAYOUT_DELAY_MS = 250;
const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_VIEWPORT = { width: 430, height: 932 };

/** Writes the screen in light and dark, and checks both with axe. A dense screen is also written small and large. */
export async function captureScreen(page: Page, name: string, { isDense = false, isPaused = false } = {}) {
  const viewport = page.viewportSize()!;
  const session = await page.context().newCDPSession(page);
  const setInsets = (insets: object) => session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  const insets = viewport.width > viewport.height ? { left: 47, right: 47, bottom: 21 } : { top: 47, bottom: 34 };

  await setInsets(insets);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await writeScreenshot(page, `${colorScheme}/${name}`);
    // axe needs the page's timers.
    if (!isPaused) {
      expect.soft(await listSeriousViolations(page), `${name} in ${colorScheme}`).toEqual([]);
    }
  }
  if (isDense) {
    await page.setViewportSize(LARGE_VIEWPORT);
    await writeScreenshot(page, `large/${name}`);
    await setInsets({ top: 20 });
    await page.setViewportSize(SMALL_VIEWPORT);
    await writeScreenshot(page, `small/${name}`);
    await page.setViewportSize(viewport);
    await setInsets(insets);
  }
}

async function writeScreenshot(page: Page, relativePath: string) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `screenshots/${relativePath}.png` });
}
