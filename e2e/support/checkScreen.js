import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const SMALL_PHONE = { width: 320, height: 640 };

/** Runs in the page. Links within a sentence are exempt, as they are in WCAG. */
function findSmallTargets() {
  const roles = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch'];
  const selector = ['button', 'input', 'textarea', 'select', ...roles.map((r) => `[role=${r}]`)];
  return [...document.querySelectorAll(selector.join())]
    .filter((control) => control.checkVisibility({ visibilityProperty: true }))
    .filter((control) => getComputedStyle(control).display !== 'inline')
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
    .map((control) => control.ariaLabel ?? control.textContent);
}

async function accessibilityFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_AA)
    // Chromium lets the keyboard scroll such regions by itself.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`),
  );
}

async function saveShots(page, name) {
  const sizes = { [`${name}-320`]: SMALL_PHONE, [name]: page.viewportSize() };
  for (const [file, size] of Object.entries(sizes)) {
    await page.setViewportSize(size);
    // Lists and sheets take a few frames to measure themselves again.
    await page.waitForTimeout(500);
    await page.screenshot({ path: join(process.env.SHOTS, `${file}.png`) });
  }
}

/**
 * Checks what is on screen against WCAG AA, for 44-point targets and for sideways overflow. With
 * SHOTS set to a folder, it also saves pictures there.
 */
export async function checkScreen(page, name) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  if (process.env.SHOTS) await saveShots(page, name);
  await expect.poll(() => accessibilityFaults(page), `${name}: accessibility`).toEqual([]);
  expect(await page.evaluate(findSmallTargets), `${name}: targets under 44 points`).toEqual([]);
  const overflow = await page.evaluate(() => document.body.scrollWidth - window.innerWidth);
  expect(overflow, `${name}: sideways overflow`).toBeLessThanOrEqual(0);
}
