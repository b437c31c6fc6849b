import type { Page } from '@playwright/test';

type Fiber = {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
};

/** Runs in the page. */
function scaleTexts(fontScale: number): void {
  // react-native-web drops both scaling props, so they are read from the component tree.
  function getMaxScale(element: HTMLElement): number {
    const [, host] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))!;
    let fiber: Fiber | null = host.return;
    while (fiber && !(fiber.stateNode instanceof Element)) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps;
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      fiber = fiber.return;
    }
    return Infinity;
  }

  // An icon is also text here, but `Icon` keeps its size on a phone.
  const elements = [
    ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span'),
  ].filter((element) => !element.style.fontFamily.includes('MaterialSymbols'));
  for (const element of elements) delete element.dataset.scaled;
  for (const element of elements) {
    const scale = Math.min(fontScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--line-height', `calc(${lineHeight} * ${scale})`);
  }
  for (const element of elements) element.dataset.scaled = '';
}

/** Scales the mounted texts as a phone's text size setting does. Texts mounted later are not. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addStyleTag({
    content: `[data-scaled] {
      font-size: var(--font-size) !important;
      line-height: var(--line-height) !important;
    }`,
  });
  await page.evaluate(scaleTexts, fontScale);
}
