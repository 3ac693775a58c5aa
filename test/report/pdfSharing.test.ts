import { createPdfSharing } from '@abt/app/src/platform/report/pdfSharing';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

/** The three libraries over a real folder. As on the phones, renaming never overwrites. */
function createLibraries() {
  const cache = fs.mkdtempSync(path.join(tmpdir(), 'pdf-sharing-'));
  onTestFinished(() => fs.rmSync(cache, { recursive: true }));
  const printed = [];
  const shared = [];

  class Entry {
    constructor(...parts) {
      this.uri = path.join(...parts);
    }
    get exists() {
      return fs.existsSync(this.uri);
    }
    delete() {
      fs.rmSync(this.uri, { recursive: true });
    }
    rename(name) {
      const renamed = path.join(path.dirname(this.uri), name);
      fs.copyFileSync(this.uri, renamed, fs.constants.COPYFILE_EXCL);
      this.delete();
      this.uri = renamed;
    }
  }

  async function printToFileAsync(options) {
    printed.push(options);
    const uri = path.join(cache, 'Print', `${crypto.randomUUID()}.pdf`);
    fs.mkdirSync(path.dirname(uri), { recursive: true });
    fs.writeFileSync(uri, options.html);
    return { uri, numberOfPages: 1 };
  }

  return {
    print: { printToFileAsync },
    sharing: { shareAsync: async (uri, options) => void shared.push({ uri, ...options }) },
    fileSystem: { Directory: Entry, File: Entry, Paths: { cache } },
    printed,
    shared,
    pdfs: () => fs.readdirSync(cache, { recursive: true }).filter((name) => name.endsWith('.pdf')),
  };
}

test('the PDF is A4, has its name, and can still be read after the share sheet closes', async () => {
  const libraries = createLibraries();

  await createPdfSharing(libraries).sharePdf({ html: '<p>Report</p>', fileName: 'report.pdf' });

  expect(libraries.printed).toMatchObject([{ width: 595, height: 842, margins: { left: 40 } }]);
  const [{ uri, mimeType }] = libraries.shared;
  expect([path.basename(uri), mimeType]).toEqual(['report.pdf', 'application/pdf']);
  expect(fs.readFileSync(uri, 'utf8')).toBe('<p>Report</p>');
});

test('a report replaces the one before, also after a failure, and a launch removes it', async () => {
  const libraries = createLibraries();
  const document = { html: '', fileName: 'report.pdf' };
  const sharing = { shareAsync: () => Promise.reject(new Error('Failed to share the file')) };
  await expect(createPdfSharing({ ...libraries, sharing }).sharePdf(document)).rejects.toThrow(
    'Failed',
  );

  const { sharePdf, removePdfs } = createPdfSharing(libraries);
  await sharePdf(document);
  expect(libraries.pdfs()).toHaveLength(1);

  removePdfs();
  expect(libraries.pdfs()).toEqual([]);
});
