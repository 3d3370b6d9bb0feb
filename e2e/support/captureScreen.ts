import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { ROOT_DIRECTORY } from './environment';

const ANIMATION_DURATION_MS = 350;
// The last entries are the defaults, so the page is unchanged after a capture.
const COLOR_SCHEMES = ['dark', 'light'];
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

async function listSeriousViolations(page) {
  // A phone scrolls by touch, so a scroll view needs no keyboard focus.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Saves the current screen in both color schemes and sizes, and checks its accessibility. */
export async function captureScreen(page, name, screenshotOptions = {}) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const fileName = `${name}.${colorScheme}.${viewport.width}.png`;
      await page.screenshot({
        ...screenshotOptions,
        path: path.join(ROOT_DIRECTORY, 'screenshots', fileName),
      });
    }
    expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}
