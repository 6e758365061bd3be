import { TEST_NOW } from '@cbt/core/test/builders';
import { test as baseTest, expect, type Page } from '@playwright/test';

import type { FakeServices } from '../../dev/fakes/create-fake-services';
import type { Seed } from '../../dev/seed-records';

export interface AppOptions extends Seed {
  url?: string;
  now?: Date;
  /** Selects the real HTTP adapters, with the server at this address. */
  serverUrl?: string;
  /** Runs in the browser before the app starts, so it cannot use the test's variables. */
  configureFakes?: (fakes: FakeServices) => unknown;
}

// Warnings that libraries log about their own code or about the emulated settings.
const LIBRARY_WARNINGS = [
  /Reduced motion setting is enabled/,
  /props\.pointerEvents is deprecated/,
];

/** Playwright's `test`, which also fails if the page logs a warning or an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const loggedProblems: string[] = [];
    page.on('pageerror', (error) => loggedProblems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !LIBRARY_WARNINGS.some((pattern) => pattern.test(message.text())))
        loggedProblems.push(message.text());
    });
    await runTest(page);
    expect(loggedProblems).toEqual([]);
  },
});

/** Opens the preview as a user who has finished onboarding, unless `settings` says otherwise. */
export async function openApp(
  page: Page,
  { url = '/', now = TEST_NOW, serverUrl, configureFakes, ...seed }: AppOptions = {},
) {
  const options = JSON.stringify({ seed, serverUrl, nowMs: now.getTime() });
  await page.addInitScript(
    `globalThis.previewOptions = { ...${options}, configureFakes: ${configureFakes} };`,
  );
  await page.goto(url);
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function waitForText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

/** Taps a slider's track at the position of `value`. */
export async function setSlider(page: Page, name: string, value: number) {
  const thumbRadius = 14;
  const slider = page.getByRole('slider', { name, exact: true });
  const maximum = Number(await slider.getAttribute('aria-valuemax'));
  // The slider learns its width one frame after it appears.
  await expect(async () => {
    const { width, height } = await slider.boundingBox();
    const x = thumbRadius + (value / maximum) * (width - 2 * thumbRadius);
    await slider.click({ position: { x, y: height / 2 } });
    await expect(slider).toHaveAttribute('aria-valuetext', `${value} out of ${maximum}`, {
      timeout: 2000,
    });
  }).toPass({ timeout: 30_000 });
}
