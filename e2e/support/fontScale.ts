import type { Page } from '@playwright/test';
import { STORAGE_KEYS } from '../../dev/browser/storageKeys';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Makes `useWindowDimensions` return `fontScale`, and waits for the layout that depends on it. */
function reportFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(
    async ({ key, value }) => {
      localStorage.setItem(key, value);
      visualViewport?.dispatchEvent(new Event('resize'));
      await new Promise(requestAnimationFrame);
    },
    { key: STORAGE_KEYS.fontScale, value: String(fontScale) },
  );
}

/**
 * Scales the font size and line height of the rendered text, as the phone's setting does.
 * react-native-web drops the props that cap scaling, so they are read from React's tree.
 */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await reportFontScale(page, fontScale);
  await page.locator('[dir], span, input, textarea').evaluateAll((elements, requestedScale) => {
    for (const element of elements) {
      const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber$'),
      )?.[1];
      let maxScale: number | undefined;
      for (
        let fiber = hostFiber?.return;
        fiber && typeof fiber.type !== 'string';
        fiber = fiber.return
      ) {
        const props = fiber.memoizedProps;
        maxScale ??= props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
      }
      // A span is nested text, which inherits its parent's cap.
      if (element.tagName === 'SPAN' && maxScale === undefined) continue;
      const scale = Math.min(requestedScale, maxScale ?? requestedScale);
      element.style.setProperty('text-size-adjust', `${scale * 100}%`);
    }
  }, fontScale);
}
