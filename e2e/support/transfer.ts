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
