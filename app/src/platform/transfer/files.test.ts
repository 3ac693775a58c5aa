import { expect, test } from 'vitest';
import { createFiles } from './files';

/** Fails where expo-file-system does: on a missing file or folder, and on a closed handle. */
function createPhone({ picked = null, isDiskFull = false } = {}) {
  const disk = new Map<string, number[]>();
  const openHandles = new Set();
  const shared = [];

  class Entry {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    paths = () => [...disk.keys()].filter((path) => `${path}/`.startsWith(`${this.uri}/`));
    get exists() {
      return this.paths().length > 0;
    }
    delete() {
      if (!this.exists) throw new Error('does not exist');
      for (const path of this.paths()) disk.delete(path);
    }
  }

  class File extends Entry {
    get size() {
      return disk.get(this.uri).length;
    }
    create({ intermediates, overwrite }) {
      if (!intermediates || (this.exists && !overwrite)) throw new Error('cannot create');
      disk.set(this.uri, []);
    }
    open(mode) {
      const bytes = disk.get(this.uri);
      const handle = {
        offset: 0,
        readBytes(length) {
          if (mode !== 'r' || !openHandles.has(handle)) throw new Error('cannot read');
          return Uint8Array.from(bytes.slice(handle.offset, (handle.offset += length)));
        },
        writeBytes(chunk) {
          if (mode !== 'w' || isDiskFull) throw new Error('cannot write');
          bytes.push(...chunk);
        },
        close: () => openHandles.delete(handle),
      };
      openHandles.add(handle);
      return handle;
    }
  }

  async function getDocumentAsync() {
    if (!picked) return { canceled: true, assets: null };
    disk.set('cache/DocumentPicker/0f3a.csv', picked);
    // A cloud provider reports no size.
    return {
      canceled: false,
      assets: [{ name: 'weight.csv', uri: 'cache/DocumentPicker/0f3a.csv' }],
    };
  }

  const files = createFiles({
    picker: { getDocumentAsync },
    fileSystem: {
      File,
      Directory: Entry,
      FileMode: { ReadOnly: 'r', WriteOnly: 'w' },
      Paths: { cache: 'cache' },
    },
    sharing: {
      shareAsync: async (uri, options) =>
        shared.push({ bytes: disk.get(uri), isOpen: openHandles.size > 0, ...options }),
    },
  });
  return { files, disk, openHandles, shared };
}

const csv = (...chunks) => ({ name: 'a.csv', mimeType: 'text/csv', chunks });

test('a cancelled picker gives no file', async () => {
  expect(await createPhone().files.pick()).toBeNull();
});

test('a picked file is read at any offset, and closing it deletes its copy', async () => {
  const { files, disk, openHandles } = createPhone({ picked: [1, 2, 3, 4, 5] });
  const file = await files.pick();
  expect(file).toMatchObject({ name: 'weight.csv', size: 5 });
  expect([...(await file.read(3, 10)), ...(await file.read(0, 2))]).toEqual([4, 5, 1, 2]);

  file.close();
  expect([disk.size, openHandles.size]).toEqual([0, 0]);
  await expect(file.read(0, 1)).rejects.toThrow('cannot read');
});

test('a file is complete and closed when it is shared, and replaces a longer one of its name', async () => {
  const { files, shared } = createPhone();
  await files.share(csv([1, 2], [3]));
  await files.share(csv([4]));
  const type = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', isOpen: false };
  expect(shared).toEqual([
    { bytes: [1, 2, 3], ...type },
    { bytes: [4], ...type },
  ]);
});

test('on a full disk nothing is shared', async () => {
  const { files, shared, openHandles } = createPhone({ isDiskFull: true });
  await expect(files.share(csv([1]))).rejects.toThrow('cannot write');
  expect([shared.length, openHandles.size]).toEqual([0, 0]);
});

test('removing the copies clears exports, picked files and reports, and nothing else', async () => {
  const { files, disk } = createPhone({ picked: [1] });
  await files.removeCopies();
  await files.pick();
  await files.share(csv([1]));
  disk.set('cache/Print/report.pdf', []).set('cache/font.ttf', []);
  await files.removeCopies();
  expect([...disk.keys()]).toEqual(['cache/font.ttf']);
});

test('a picked file that was left behind is removed, and a shared one stays', async () => {
  const { files, disk } = createPhone({ picked: [1] });
  await files.pick();
  await files.share(csv([1]));
  await files.removePicked();
  expect([...disk.keys()]).toEqual(['cache/exports/a.csv']);
});
