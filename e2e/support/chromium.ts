import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

export const launchOptions = { executablePath, args: ['--disable-gpu', '--disable-quic'] };

export const PHONE_BESIDE_PANEL = {
  viewport: { width: 1000, height: 876 },
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
};
