import type { Page } from '@playwright/test';

export const phones = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export async function createPhoneEmulator(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  return async function emulatePhone({ viewport, insets }: typeof phones.regular) {
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
  };
}

/** Scales the rendered text as a phone's text-size setting does, which a browser lacks. */
export async function scaleText(page: Page, fontScale: number) {
  await page.evaluate((requestedScale) => {
    // react-native-web drops `maxFontSizeMultiplier`, so it is read from the component's props.
    function getMaxScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
        if (maxScale) return maxScale;
      }
      return Infinity;
    }

    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')];
    const measurements = elements.map((element) => {
      element.dataset.fontSize ??= getComputedStyle(element).fontSize;
      element.dataset.lineHeight ??= getComputedStyle(element).lineHeight;
      const { fontSize, lineHeight } = element.dataset;
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of measurements) {
      const scale = Math.min(requestedScale, getMaxScale(element));
      element.style.fontSize = `${fontSize * scale}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
      if (requestedScale === 1) {
        delete element.dataset.fontSize;
        delete element.dataset.lineHeight;
      }
    }
  }, fontScale);
}
