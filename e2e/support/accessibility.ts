import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails the test on a serious or critical axe violation, and lets it continue. */
export async function expectAccessible(page: Page, description = 'the page'): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // react-native-web removes the role, but not aria-modal, from a modal that another one covers.
    .exclude('[aria-modal]:not([role])')
    // The preview has no iframe, and the default mode opens an extra page for each analysis.
    .setLegacyMode()
    .analyze();
  const failures = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect.soft(failures, `Accessibility violations in ${description}`).toEqual([]);
}
