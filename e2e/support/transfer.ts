import { readFile } from 'node:fs/promises';

export async function chooseFile(phone, name, content, button = /^Choose (a|another) file$/) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(button)]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

export async function downloadWith(phone, button) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/**
 * Starts the previewed import, and clicks the control with `controlText` at the first progress
 * above 0 %. The click runs in the page, because a round trip to Playwright would race the import.
 */
export async function clickDuringImport(phone, controlText) {
  const importButton = phone.button(/^Import [\d,]+ entries$/);
  await importButton.evaluate(async (button, text) => {
    const app = button.closest('main');
    await new Promise((resolve) => {
      new MutationObserver(() => {
        if (/Saving\s*[1-9]/.test(app.textContent)) resolve();
      }).observe(app, { childList: true, characterData: true, subtree: true });
      button.click();
    });
    const controls = [...document.querySelectorAll('button, label')];
    controls.find((control) => control.textContent === text).click();
  }, controlText);
}
