import { expect, test } from '@playwright/test';
import axe from 'axe-core';
import { PHONE_BESIDE_PANEL } from './chromium';
import { findLayoutDefects } from './layoutDefects';
import { emulateSystemSettings, ENGLISH_LIGHT, GERMAN_DARK } from './systemSettings';

const VIEWPORTS = {
  phone: PHONE_BESIDE_PANEL.viewport,
  small: { width: 320, height: 640 },
  tablet: { width: 820, height: 1180 },
};
const MAX_SCREENSHOT_HEIGHT = 2400;
const { SCREENSHOT_DIRECTORY } = process.env;

let auditCount = 0;

/** Retries, since a resize or a transition passes through states that the user never gets to read. */
const expectNoFindings = (message, getFindings) =>
  expect
    .soft(async () => expect(await getFindings(), message).toEqual([]))
    .toPass({ timeout: 60_000 });

/** Lists the serious and critical violations under `locator`. `ruleIds` defaults to all rules. */
export async function findAxeViolations(locator, ruleIds?) {
  const page = locator.page();
  // Injected once a page load. `AxeBuilder` would compile axe twice for every run.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);

  return locator.evaluate(async (root, runOnly) => {
    const { violations } = await window.axe.run(
      { include: root, exclude: '[inert]' },
      { runOnly, resultTypes: ['violations'], selectors: false, preload: false },
    );
    return violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  }, ruleIds);
}

/** Extends the viewport by what would need scrolling, so that the file shows the whole screen. */
async function saveScreenshot({ page, app }, name) {
  const viewport = page.viewportSize();
  const { width, height } = await app.evaluate((root) => {
    const overflows = [...root.querySelectorAll('div:not([inert] *)')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight);
    return { width: root.clientWidth, height: root.clientHeight + Math.max(0, ...overflows) };
  });
  await page.setViewportSize({ width, height: Math.min(height, MAX_SCREENSHOT_HEIGHT) });
  const fileName = `${test.info().title} ${String(auditCount).padStart(3, '0')} ${name}`;
  await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${fileName.replace(/\W+/g, '-')}.png` });
  await page.setViewportSize(viewport);
}

/**
 * Audits the screen or sheet in front: axe in both themes, and the layout on a phone, on a tablet,
 * and at 320 px in German with normal and with 200 % text.
 */
export async function auditScreen(phone) {
  const { page, app } = phone;
  const title = await app.getByRole('heading').first().textContent();
  auditCount++;

  const checkAxeRules = (variant, ruleIds?) =>
    expectNoFindings(`${title}: axe, ${variant}`, () => findAxeViolations(app, ruleIds));
  async function checkLayout(variant) {
    await expectNoFindings(`${title}: layout, ${variant}`, () => app.evaluate(findLayoutDefects));
    if (SCREENSHOT_DIRECTORY) await saveScreenshot(phone, `${title} ${variant}`);
  }

  await checkLayout('phone');
  await checkAxeRules('light');

  await page.setViewportSize(VIEWPORTS.tablet);
  await checkLayout('tablet');

  await page.setViewportSize(VIEWPORTS.small);
  await emulateSystemSettings(page, GERMAN_DARK);
  await checkLayout('small');
  await checkAxeRules('dark', ['color-contrast']);

  await emulateSystemSettings(page, { ...GERMAN_DARK, fontScale: 2 });
  await checkLayout('largest text');

  await emulateSystemSettings(page, ENGLISH_LIGHT);
  await page.setViewportSize(VIEWPORTS.phone);
}
