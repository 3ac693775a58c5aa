import { adoptHabit, checkbox } from './support/habits';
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

const getCounts = ({ page }) => page.evaluate(() => window.counts);

async function countFramesInOneSecond(phone) {
  const { frames } = await getCounts(phone);
  await phone.page.waitForTimeout(1000);
  return (await getCounts(phone)).frames - frames;
}

test.beforeEach(async ({ phone }) => {
  await phone.page.clock.install();
  await phone.page.addInitScript(installCounters);
  await phone.reload();
  await phone.onboard();
});

test('the companion moves without a render per frame, and stops out of sight', async ({
  phone,
}) => {
  const start = await getCounts(phone);
  await phone.page.waitForFunction((frames) => window.counts.frames > frames, start.frames + 200);
  expect(start.renders).toBeGreaterThan(0);
  // The panel's clock renders now and then.
  expect((await getCounts(phone)).renders - start.renders).toBeLessThan(20);

  await phone.tab('Habits');
  await expect.poll(() => countFramesInOneSecond(phone)).toBe(0);
  await phone.tab('Today');
  await expect.poll(() => countFramesInOneSecond(phone)).toBeGreaterThan(0);

  await phone.add('Blood pressure', { Systolic: 185, Diastolic: 95 });
  await expect(phone.heading('This reading is very high')).toBeVisible();
  await expect.poll(() => countFramesInOneSecond(phone)).toBe(0);
  await phone.tap('I have read this');
  await expect.poll(() => countFramesInOneSecond(phone)).toBeGreaterThan(0);

  await phone.page.setViewportSize({ width: 320, height: 480 });
  await phone.row('Tip of the day').scrollIntoViewIfNeeded();
  await expect.poll(() => countFramesInOneSecond(phone)).toBe(0);
});

/** Steps the paused clock frame by frame, so that a busy machine cannot skip a hop. */
async function countHopsAfter(phone, action) {
  const { clock } = phone.page;
  const initialCount = (await getCounts(phone)).hops;
  async function countHopsAfterOneSecond() {
    await clock.runFor(1000);
    return (await getCounts(phone)).hops - initialCount;
  }
  await clock.pauseAt((await phone.page.evaluate(() => Date.now())) + 60_000);
  await action();
  await expect.poll(countHopsAfterOneSecond, { timeout: 60_000 }).toBeGreaterThan(0);
  await clock.runFor(1000);
  const hopCount = await countHopsAfterOneSecond();
  await clock.resume();
  return hopCount;
}

test('the companion hops once for a check', async ({ phone }) => {
  await adoptHabit(phone, STAIRS);

  expect(await countHopsAfter(phone, () => checkbox(phone, STAIRS).click())).toBe(1);
});

async function checkThreeDays(phone) {
  for (const day of ['Wednesday 10 March', 'Thursday 11 March', 'Friday 12 March']) {
    await checkbox(phone, new RegExp(`^${day}`)).click();
    await expect(checkbox(phone, `${day}, done`)).toBeChecked();
  }
}

test('a milestone is announced on any screen, and the companion hops on return', async ({
  phone,
}) => {
  await adoptHabit(phone, STAIRS);
  await phone.setClock('2027-03-12T18:00');
  await phone.open('Details');
  await checkThreeDays(phone);

  await expect(phone.text(`3 days in a row! A milestone for “${STAIRS}”.`)).toBeVisible();
  await expect(phone.panel).toContainText('Haptic: success');
  expect(await countHopsAfter(phone, () => phone.tap('Back'))).toBe(3);
});

test('a milestone is announced after a reminder has launched the app', async ({ phone }) => {
  await adoptHabit(phone, STAIRS);
  await phone.setClock('2027-03-12T18:00');
  await phone.open('Details');
  await phone.open('Reminder');
  await phone.fill({ Time: '1930' });
  await phone.tap('Save');
  await expect(phone.panel).toContainText(`2027-03-12 19:30 ${STAIRS}`);
  await phone.operate('Move the clock to the next');
  await Promise.all([
    phone.page.waitForEvent('load'),
    phone.panel.getByRole('button', { name: 'Tap with the app closed' }).click(),
  ]);

  await checkThreeDays(phone);

  await expect(phone.text(`3 days in a row! A milestone for “${STAIRS}”.`)).toBeVisible();
});

test('the companion explains its score', async ({ phone }) => {
  await adoptHabit(phone, STAIRS);
  await checkbox(phone, STAIRS).click();
  await phone.add('Steps', { Steps: 7000 });

  await phone.open('94 / 100 Pip is thriving A 10-minute walk reaches your step goal');

  await expect(phone.text('7,000 today, against your goal of 8,000.')).toBeVisible();
  await expect(phone.text('1 of 1 done in the last seven days.')).toBeVisible();
  await expect(phone.text('No sleep that ended today or yesterday.')).toBeVisible();
});

test('the companion can be renamed', async ({ phone }) => {
  await phone.tap(/Pip is waiting/);
  await phone.tap('Name and look');
  await phone.fill({ Name: ' Mo & <Co> ' });
  await phone.choose('Ears');
  await phone.tap('Save');

  await expect(phone.text('Mo & <Co> is waiting')).toBeVisible();
});
