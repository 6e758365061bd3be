import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { join } from 'node:path';

import { openApp, test, type AppOptions } from './open-app';
import { createPhoneEmulator, phones, scaleText } from './phones';

const SCREENSHOT_DIRECTORY = join(__dirname, '../../../../artifacts/screenshots');
const COLOR_SCHEMES = ['dark', 'light'] as const;

type RecordScene = (sceneName: string) => Promise<void>;

/** Resolves once finite animations have ended and the layout that follows them is drawn. */
async function waitForLayout(page: Page) {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
      const animations = document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations !== Infinity);
      await Promise.allSettled(animations.map((animation) => animation.finished));
    }
  });
}

async function checkAccessibility(page: Page, sceneName: string) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitForLayout(page);
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`);
    expect.soft(seriousViolations, `${sceneName} (${colorScheme})`).toEqual([]);
  }
}

async function captureScreenshots(page: Page, sceneName: string, emulatePhone) {
  async function saveScreenshot(variantName: string) {
    await waitForLayout(page);
    await page.screenshot({ path: join(SCREENSHOT_DIRECTORY, `${sceneName}.${variantName}.png`) });
  }

  for (const phoneName of ['regular', 'small']) {
    await emulatePhone(phones[phoneName]);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(`${phoneName}-${colorScheme}`);
    }
  }
  await scaleText(page, 2);
  await saveScreenshot('small-large-text');
  await scaleText(page, 1);
  await emulatePhone(phones.regular);
  await waitForLayout(page);
}

/**
 * Defines a walk through the app in which `recordScene` marks each screen state. The `screenshots`
 * project saves a picture of the state in each size and theme; `accessibility` runs axe on it.
 */
export function defineScenes(
  title: string,
  options: AppOptions,
  visitScenes: (page: Page, recordScene: RecordScene) => Promise<void>,
) {
  test(title, async ({ page }, { project }) => {
    const emulatePhone = await createPhoneEmulator(page);
    await emulatePhone(phones.regular);
    await openApp(page, options);
    await visitScenes(page, (sceneName) =>
      project.name === 'screenshots'
        ? captureScreenshots(page, sceneName, emulatePhone)
        : checkAccessibility(page, sceneName),
    );
  });
}
