import { expect, test } from 'vitest';
import { excludeFolderFromICloud } from './iCloud';

test('the folder is marked on the very first launch, before SQLite has created it', async () => {
  const folders = new Map();
  class Directory {
    constructor(readonly uri) {}
    create({ idempotent }) {
      if (folders.has(this.uri) && !idempotent) throw new Error('Already exists');
      folders.set(this.uri, folders.get(this.uri) ?? { isExcluded: false });
    }
  }
  const excludeFromBackupKey = async (path) => (folders.get(`file://${path}`).isExcluded = true);
  const launch = () =>
    excludeFolderFromICloud(
      { fileSystem: { Directory }, ios: { excludeFromBackupKey } },
      '/My App/SQLite',
    );

  await launch();
  expect([...folders]).toEqual([['file:///My%20App/SQLite', { isExcluded: true }]]);
  await expect(launch()).resolves.toBeUndefined();
});
