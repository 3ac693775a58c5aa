import { adoptHabit, checkbox, expectHabit } from './support/habits';
import { expect, test } from './support/test';

const STAIRS = 'Take the stairs once';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

/** Counts React's renders, the frames in which the figure moved, and its hops. */
function installCounters() {
  const counts = (window.counts = { renders: 0, frames: 0, hops: 0 });
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot: () => counts.renders++,
  };
  let wasUp = false;
  new MutationObserver((changes) => {
    const figure = document.querySelector('[data-testid^=companion-] > *');
    if (!changes.some(({ target }) => figure?.contains(target))) return;
    const isUp = new DOMMatrix(figure.style.transform).f < -5;
    if (isUp && !wasUp) counts.hops++;
    wasUp = isUp;
    counts.frames++;
  }).observe(document, { attributeFilter: ['style', 'd'], subtree: true });
}

const counts = ({ page }) => page.evaluate(() => window.counts);

async function framesInASecond(phone) {
  const { frames } = await counts(phone);
  await phone.page.waitForTimeout(1000);
  return (await counts(phone)).frames - frames;
}

test.beforeEach(async ({ phone }) => {
  await phone.page.addInitScript(installCounters);
  await phone.page.reload();
  await phone.onboard();
});

test('the companion moves without a render per frame, and stops out of sight', async ({
  phone,
}) => {
  const start = await counts(phone);
  await phone.page.waitForFunction((frames) => window.counts.frames > frames, start.frames + 200);
  expect(start.renders).toBeGreaterThan(0);
  // The panel's clock renders now and then.
  expect((await counts(phone)).renders - start.renders).toBeLessThan(20);

  await phone.tab('Habits');
  await expect.poll(() => framesInASecond(phone)).toBe(0);
  await phone.tab('Today');
  await expect.poll(() => framesInASecond(phone)).toBeGreaterThan(0);

  await phone.add('Blood pressure', { Systolic: 185, Diastolic: 95 });
  await expect(phone.heading('This reading is very high')).toBeVisible();
  await expect.poll(() => framesInASecond(phone)).toBe(0);
  await phone.tap('I have read this');
  await expect.poll(() => framesInASecond(phone)).toBeGreaterThan(0);

  await phone.page.setViewportSize({ width: 320, height: 480 });
  await phone.row('Tip of the day').scrollIntoViewIfNeeded();
  await expect.poll(() => framesInASecond(phone)).toBe(0);
});

test('it hops for each check, tells of a milestone on any screen and explains its score', async ({
  phone,
}) => {
  const expectHopAfter = async (action) => {
    const { hops } = await counts(phone);
    await action();
    await expect.poll(async () => (await counts(phone)).hops).toBeGreaterThan(hops);
  };
  await adoptHabit(phone, STAIRS);
  for (const streak of [1, 2]) {
    await expectHopAfter(() => checkbox(phone, STAIRS).click());
    await phone.operate('+1 day');
    await expectHabit(phone, STAIRS, { checked: false, streak });
    await phone.page.waitForTimeout(1000);
    expect((await counts(phone)).hops).toBe(streak);
  }

  await phone.open('Details');
  await checkbox(phone, 'Friday 12 March, open').click();
  await expect(phone.text(`3 days in a row! A milestone for “${STAIRS}”.`)).toBeVisible();
  await expect(phone.panel).toContainText('Haptic: success');
  await expectHopAfter(() => phone.tap('Back'));

  await phone.add('Steps', { Steps: 7000 });
  await phone.open('94 / 100 Pip is thriving A 10-minute walk reaches your step goal');
  await expect(phone.text('7,000 today, against your goal of 8,000.')).toBeVisible();
  await expect(phone.text('3 of 3 done in the last seven days.')).toBeVisible();
  await expect(phone.text('No sleep that ended today or yesterday.')).toBeVisible();

  await phone.tap('Name and look');
  await phone.fill({ Name: ' Mo & <Co> ' });
  await phone.choose('Ears');
  await phone.tap('Save');
  await expect(phone.text('Mo & <Co> is thriving')).toBeVisible();
});
