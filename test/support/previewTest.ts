import { test as baseTest, expect, type Page } from '@playwright/test';

const START_TIME = '2027-01-09T01:41:00Z';

/** Playwright's `test`, which also fails on a console error or a request that leaves the preview's origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('console', message => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', error => problems.push(error.message));
    page.on('request', request => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) {
        problems.push(`request to ${request.url()}`);
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export async function openPreview(page: Page, options: Record<string, string> = {}) {
  await page.goto(`/?${new URLSearchParams({ time: START_TIME, ...options })}`);
}

/** Clicks the topmost control whose name contains `name`. */
export async function clickControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  await page.getByRole(role, { name }).last().click();
}

export async function pickFiles(page: Page, buttonName: string, files: Parameters<Page['setInputFiles']>[1]) {
  const chooserPromise = page.waitForEvent('filechooser');
  await clickControl(page, buttonName);
  await (await chooserPromise).setFiles(files);
}

export async function waitForText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export async function fillField(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}
