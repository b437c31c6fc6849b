import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

type Fiber = { return: Fiber | null; stateNode: unknown; memoizedProps: TextProps };

/** Runs in the page. */
function scaleTexts(fontScale: number): void {
  // react-native-web drops the scaling props, so they are read from the component tree.
  function getTextProps(element: HTMLElement): TextProps {
    const [, host] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))!;
    let props: TextProps = {};
    let fiber: Fiber | null = host.return;
    while (fiber && !(fiber.stateNode instanceof Element)) {
      props = { ...fiber.memoizedProps, ...props };
      fiber = fiber.return;
    }
    return props;
  }

  // An icon is also text here, but `Icon` keeps its size on a phone.
  const elements = [
    ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span'),
  ].filter((element) => !element.style.fontFamily.includes('MaterialSymbols'));
  for (const element of elements) delete element.dataset.scaled;
  for (const element of elements) {
    const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = getTextProps(element);
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--line-height', `calc(${lineHeight} * ${scale})`);
  }
  for (const element of elements) element.dataset.scaled = '';

  for (const element of elements) {
    const { clientWidth, scrollWidth } = element;
    if (!getTextProps(element).adjustsFontSizeToFit || scrollWidth <= clientWidth) continue;
    // A phone shrinks this text just enough to fit. Its default size stands in for that.
    delete element.dataset.scaled;
  }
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
