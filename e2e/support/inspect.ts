import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const nextFrames = (page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  });

async function seriousViolations({ page }, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await nextFrames(page);
  const axe = new AxeBuilder({ page }).include('main.phone').exclude('[inert]').setLegacyMode();
  const { violations } = await axe
    .options({
      resultTypes: ['violations'],
      ...(colorScheme === 'dark' && { runOnly: ['color-contrast'] }),
    })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id} (${colorScheme}): ${nodes[0].html}`);
}

/** Runs in the page. Finds text that leaves the phone, a box that it is in, or breaks inside a number. */
function findClippedText(phone) {
  const clipped = [];
  const texts = document.createTreeWalker(phone, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    if (text.parentElement.closest('[inert], svg, textarea')) continue;
    for (const { 0: word, index } of text.data.matchAll(/\S+/g)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const { left, right, width } = range.getBoundingClientRect();
      let fits = !/^[\d.,:]+$/.test(word) || range.getClientRects().length <= 1;
      for (
        let box = text.parentElement;
        width > 0 && phone.contains(box);
        box = box.parentElement
      ) {
        const edges = box.getBoundingClientRect();
        fits &&= edges.width === 0 || (left >= edges.left - 1 && right <= edges.right + 1);
      }
      if (!fits) clipped.push(`clipped: ${word}`);
    }
  }
  return clipped;
}

async function clippedOnSmallPhone(phone, picture) {
  const resize = async (size) => {
    await phone.app.evaluate((app, css) => (app.style.cssText = css), size);
    await nextFrames(phone.page);
  };
  const show = async (preset, size) => {
    await phone.operate(preset);
    await resize(size);
  };
  const SMALL = 'width: 320px; height: 640px';

  if (picture) {
    await show('German', SMALL);
    await phone.picture(`${picture}-small.png`);
  }
  await show('German, largest text', SMALL);
  await expect(phone.app.getByRole('heading').first()).not.toHaveCSS('font-size', /^(22|30)px/);
  if (picture) await phone.picture(`${picture}-large-text.png`);
  const clipped = await phone.app.evaluate(findClippedText);
  await show('As the phone', '');
  return clipped;
}

/**
 * Holds what is in front against axe in both themes, and at 320 px in German with 200 % text.
 * With PICTURES set to a folder, it also saves what it saw.
 */
export async function inspect(phone) {
  const title = await phone.app.getByRole('heading').first().textContent();
  const { PICTURES } = process.env;
  const faults = [
    ...(await seriousViolations(phone, 'dark')),
    ...(await seriousViolations(phone, 'light')),
    ...(await clippedOnSmallPhone(phone, PICTURES && `${PICTURES}/${process.pid}-${Date.now()}`)),
  ];
  expect.soft(faults, title).toEqual([]);
}
