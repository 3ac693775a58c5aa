import { once } from 'node:events';
import { createServer } from 'node:http';
import { chromium } from '@playwright/test';
import sirv from 'sirv';
import { launchOptions, PHONE_BESIDE_PANEL } from '../support/chromium';
import { drivePhone } from '../support/phone';

// Takes the README's pictures from the web export.

const server = createServer(sirv('dev/dist')).listen(0, 'localhost');
await once(server, 'listening');
const browser = await chromium.launch(launchOptions);

async function strip(name, options, visit) {
  const page = await browser.newPage({
    ...PHONE_BESIDE_PANEL,
    baseURL: `http://localhost:${server.address().port}`,
    reducedMotion: 'reduce',
    ...options,
  });
  const phone = drivePhone(page);
  const pictures = [];
  await phone.launch();
  await phone.operate('Load 90 days');
  await phone.launch();
  await visit(phone, async (heading) => {
    await phone.heading(heading).waitFor();
    await page.waitForTimeout(800);
    pictures.push(
      `<img src="data:image/png;base64,${(await phone.picture()).toString('base64')}" style="border-radius:32px">`,
    );
  });

  const sheet = await browser.newPage();
  await sheet.setContent(
    `<div style="display:inline-flex;gap:20px;padding:20px;background:#dfdacf">${pictures.join('')}</div>`,
  );
  await sheet.locator('div').screenshot({ path: `docs/screenshots/${name}.png` });
}

await strip('light', {}, async (phone, take) => {
  await take('Today');
  for (const subject of ['Activity', 'Sleep', 'Body', 'Heart']) {
    await phone.open(subject);
    await take(subject);
    await phone.tap('Back');
  }
});

await strip('dark', { colorScheme: 'dark', locale: 'de-DE' }, async (phone, take) => {
  await phone.tab('Gewohnheiten');
  await take('Gewohnheiten');
  await phone.tab('Heute');
  await phone.open('\\d+.*Pip');
  await take('Pip');
  await phone.tap('Zurück');
  await phone.tab('Geräte');
  await take('Geräte');
  await phone.tab('Heute');
  await phone.tap('Neuer Eintrag');
  await phone.tap('Blutdruck');
  await phone.fill({ Systolisch: 185, Diastolisch: 95, Puls: 88 });
  await take(/Messung|Blutdruck/);
  await phone.tap('Speichern');
  await take(/sehr hoch/);
});

await browser.close();
server.close();
