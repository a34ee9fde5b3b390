import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** These concern a web page and its keyboard, and have no equivalent on a phone. */
const BROWSER_RULES = ['document-title', 'scrollable-region-focusable'];
const EMPTY_SCRIPT = ';';

/** Resolves to one line for each element that fails a rule of axe. */
export async function listViolations(page: Page): Promise<string[]> {
  // AxeBuilder evaluates `axeSource` twice in each analysis, although a page needs it only once.
  const hasAxe = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({
    page,
    axeSource: hasAxe ? EMPTY_SCRIPT : undefined,
  })
    // The default mode opens a page for each run, in order to support frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_RULES)
    // Inactive screens stay mounted, hidden from screen readers.
    .exclude('[aria-hidden=true]')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}
