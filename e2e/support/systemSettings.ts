import { expect } from '@playwright/test';

export const ENGLISH_LIGHT = { languageTag: 'en-GB', colorScheme: 'light', fontScale: 1 };
export const GERMAN_DARK = { languageTag: 'de-DE', colorScheme: 'dark', fontScale: 1 };

/** Runs in the page. The app's root view has the theme's ground colour. */
function isSchemeRendered(colorScheme) {
  const { backgroundColor } = getComputedStyle(document.querySelector('main.phone > div > div'));
  const [red] = backgroundColor.match(/\d+/);
  return (red < 128 ? 'dark' : 'light') === colorScheme;
}

/** Runs in the page. An unscaled title measures 22 or 30 px. */
function isFontScaleRendered(fontScale) {
  const title = document.querySelector('main.phone [role=heading]:not([inert] *)');
  if (!title) return false;
  const isUnscaled = ['22px', '30px'].includes(getComputedStyle(title).fontSize);
  return isUnscaled === (fontScale === 1);
}

/**
 * The page can miss a media query's change event, probably when a render reads `matches` before
 * the next frame. Each further attempt therefore switches to the other scheme and back.
 */
async function emulateColorScheme(page, colorScheme) {
  let attemptCount = 0;
  await expect(async () => {
    attemptCount++;
    if (attemptCount > 1) {
      await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(isSchemeRendered, colorScheme, { timeout: 10_000 });
  }).toPass({ timeout: 60_000 });
}

/**
 * Changes the system's settings under the running app, and waits until it has rendered them. The
 * app reads `languageTag` only when `colorScheme` or `fontScale` changes with it.
 */
export async function emulateSystemSettings(page, { languageTag, colorScheme, fontScale }) {
  await page.evaluate(
    ([tag, scale]) => {
      Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
      document.documentElement.style.fontSize = `${scale * 100}%`;
    },
    [languageTag, fontScale],
  );
  await emulateColorScheme(page, colorScheme);
  await page.evaluate(() => window.dispatchEvent(new Event('resize')));
  await page.waitForFunction(isFontScaleRendered, fontScale);
}
