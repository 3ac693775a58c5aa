import { expect, test } from './support/test';

/** Taps one spot twice. The second tap comes as soon as the first has opened or closed a `role`. */
async function doubleTap(button, role = 'dialog') {
  await button.click({ trial: true });
  await button.evaluate(async (element, selector) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const before = document.querySelector(selector);
    // Mutation observers run as microtasks, so no timer can expire the tap shield in between.
    await new Promise((resolve) => {
      new MutationObserver(() => {
        if (document.querySelector(selector) !== before) resolve();
      }).observe(document, { childList: true, subtree: true });
      element.click();
    });
    document
      .elementFromPoint(x + width / 2, y + height / 2)
      .dispatchEvent(new MouseEvent('click', { bubbles: true }));
  }, `[role=${role}]`);
}

/** Both taps arrive before anything is drawn, as they do on a busy phone. */
const tapTwiceAtOnce = (button) =>
  button.evaluate((element) => {
    element.click();
    element.click();
  });

test('a double tap opens one sheet, saves once and presses nothing that appears under it', async ({
  phone,
}) => {
  const allSheets = phone.app.getByRole('dialog', { includeHidden: true });
  await phone.onboard();

  await phone.open('Sleep');
  await doubleTap(phone.button('Add sleep'));
  await phone.tap('Close');
  await phone.tap('Back');
  await expect(phone.row('Sleep')).toContainText('No data yet');

  await phone.open('Heart');
  await tapTwiceAtOnce(phone.button('Add reading'));
  await expect(allSheets).toHaveCount(1);
  await phone.fill({ Systolic: 128, Diastolic: 82 });
  await tapTwiceAtOnce(phone.button('Save'));

  await phone.tap('Add reading');
  await phone.fill({ Systolic: 118, Diastolic: 76 });
  await doubleTap(phone.button('Save'));
  await expect(phone.row('118/76')).toHaveCount(1);
  await expect(phone.row('128/82')).toHaveCount(1);
  await expect(allSheets).toHaveCount(0);

  await phone.tap('Add reading');
  await phone.fill({ Systolic: 185, Diastolic: 95 });
  await doubleTap(phone.button('Save'), 'alertdialog');
  await phone.tap('Call 112');
  await expect(phone.app.getByRole('alertdialog')).toContainText('185/95');
});
