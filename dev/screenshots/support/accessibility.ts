import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** These rules are about web documents and hardware keyboards, which the phone app lacks. */
const BROWSER_ONLY_RULES = ['document-title', 'meta-viewport', 'scrollable-region-focusable'];

/** Returns one line for each element that breaks a WCAG A or AA rule. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens another page for each check, which only cross-origin frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => {
      const element = html.replaceAll(/ (class|style)="[^"]*"/g, '');
      return `${id}: ${element} ${failureSummary}`.replaceAll(/\s+/g, ' ');
    }),
  );
}
