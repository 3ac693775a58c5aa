import { extractText, getDocumentProxy } from 'unpdf';

/** Chromium prints the tab, and PDF.js reads each page back. */
export async function printPages(tab) {
  const pdf = await tab.pdf({ preferCSSPageSize: true });
  const document = await getDocumentProxy(new Uint8Array(pdf));
  const [, , width, height] = (await document.getPage(1)).view.map(Math.round);
  const { text } = await extractText(document);
  return { pdf, size: { width, height }, pages: text.map((page) => page.replace(/\s+/g, ' ')) };
}

/** From the report's sheet. */
export async function printReport(phone) {
  const opening = phone.page.waitForEvent('popup');
  await phone.tap('Create PDF');
  const tab = await opening;
  await tab.waitForLoadState();
  const printed = await printPages(tab);
  await tab.close();
  return printed;
}

/** The rows of "All readings", each as `11 Mar 2027 07:00 160/100`. */
export const listedReadings = (pages) =>
  pages.slice(1).flatMap((page) => page.match(/\d+ \w+ \d{4} \d\d:\d\d \d+\/\d+/g) ?? []);
