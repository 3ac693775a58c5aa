import { test as base, expect } from '@playwright/test';
import { drivePhone } from './phone';

/** `phone` is a fresh install, open at the welcome screen. An uncaught error fails the test. */
export const test = base.extend<{ phone: ReturnType<typeof drivePhone> }>({
  phone: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    const phone = drivePhone(page);
    await phone.launch();
    await use(phone);
    expect(errors).toEqual([]);
  },
});

export { expect };
