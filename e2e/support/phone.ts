import { expect } from '@playwright/test';

/** A Wednesday. */
const START = '2027-03-10T18:00+01:00';

/** Drives the app by roles and names, as a screen reader's user would. */
export function drivePhone(page) {
  const app = page.locator('main.phone');
  const panel = page.getByRole('complementary');
  const byRole = (role) => (name?) => app.getByRole(role, { name, exact: true });
  const button = byRole('button');
  const field = byRole('textbox');
  const waitForStartup = () => app.getByRole('heading').first().waitFor({ timeout: 90_000 });

  const phone = {
    page,
    app,
    panel,
    button,
    field,
    heading: byRole('heading'),
    sheet: app.getByRole('dialog'),
    /** Visible text. Screens behind this one are still in the page. */
    text: (text) => app.getByText(text).filter({ visible: true }),
    tap: (name) => button(name).click(),
    choose: (name) => byRole('radio')(name).click(),
    tab: (name) => byRole('tab')(name).click(),
    /** A tile, card or row, by the words that it starts with. */
    row: (start) => app.getByRole('button', { name: new RegExp(`^${start}`) }),
    open: (start) => phone.row(start).first().click(),

    async launch(now = START) {
      await page.addInitScript((instant) => {
        if (localStorage.getItem('clock')) return;
        localStorage.setItem(
          'clock',
          JSON.stringify({ aheadMs: instant - Date.now(), timeZone: 'Europe/Berlin' }),
        );
      }, Date.parse(now));
      await page.goto('/');
      await waitForStartup();
    },

    async reload() {
      await page.reload();
      await waitForStartup();
    },

    /** The faults last until the page unloads, so that no write can slip in before the reload. */
    async reloadWithoutDiskFaults() {
      await page.evaluate(() => localStorage.removeItem('diskFaults'));
      await phone.reload();
    },

    async fill(values) {
      for (const [name, value] of Object.entries(values)) await field(name).fill(String(value));
    },

    async onboard({ sex = 'Male', birthYear = 1990, heightCm = 180 } = {}) {
      await phone.tap('Use locally');
      await phone.choose(sex);
      await phone.fill({
        'Date of birth, Day': 1,
        'Date of birth, Month': 4,
        'Date of birth, Year': birthYear,
        'Height, cm': heightCm,
      });
      await phone.tap('Get started');
      await expect(phone.heading('Today')).toBeVisible();
    },

    /** From Today: `add('Steps', { Steps: 10000 })`. */
    async add(kind, values) {
      await phone.tap('Add entry');
      await phone.tap(kind);
      await phone.fill(values);
      await phone.tap('Save');
    },

    /** Presses a button of the developer panel and waits until its work is done. */
    async operate(name) {
      const control = panel.getByRole('button', { name, exact: true });
      await control.click();
      await expect(control).toBeEnabled({ timeout: 90_000 });
    },

    async setClock(localTime) {
      await panel.getByLabel('Local time').fill(localTime);
      await phone.operate('Set the clock');
    },

    picture: (path) => app.screenshot({ path }),
  };
  return phone;
}
