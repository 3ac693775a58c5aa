import { createEngine } from '@abt/engine';
import { expect, test } from 'vitest';
import { migrate } from '../../engine/src/store/migrate';
import migrations from '../../engine/src/store/migrations.json';
import { createStore } from '../../engine/src/store/store';
import { FIRST_PAGE, weight } from '../support/entries';
import { openTestDatabase } from '../support/sqlite';
import { createTestPhone } from '../support/testPhone';

test('a migration that fails halfway leaves the old data intact', async () => {
  const { ports, restart } = await createTestPhone({ profile: { weightKg: 81 } });
  const broken = [...migrations, ['DROP TABLE body_measurements'], ['DROP TABLE no_such_table']];

  await expect(migrate(createStore(ports.sql), broken)).rejects.toMatchObject({ reason: 'failed' });

  expect(await (await restart()).body.entries(FIRST_PAGE)).toMatchObject([{ weightKg: 81 }]);
});

test('a database from a later version is refused', async () => {
  const { ports } = await createTestPhone();
  await ports.sql.values(`PRAGMA user_version = ${migrations.length + 1}`, []);

  await expect(createEngine(ports)).rejects.toMatchObject({ reason: 'newerDatabase' });
});

test('a write made during a failing transaction is kept', async () => {
  const store = createStore(await openTestDatabase());
  await store.sql.values('CREATE TABLE notes (text)', []);

  await Promise.allSettled([
    store.transaction(async ({ sql }) => {
      await sql.values("INSERT INTO notes VALUES ('undone')", []);
      throw new Error('failed');
    }),
    store.sql.values("INSERT INTO notes VALUES ('kept')", []),
  ]);

  expect(await store.sql.values('SELECT * FROM notes', [])).toEqual([['kept']]);
});

test('a save on a full disk fails, changes nothing, and is known of until one works again', async () => {
  const { engine, disk, moment } = await createTestPhone();
  const save = () => engine.body.add(weight(moment('2027-03-10T08:00'), 80));

  disk.setFull(true);
  await expect(save()).rejects.toThrow();
  expect(await engine.body.entries(FIRST_PAGE)).toEqual([]);
  await engine.transfer.backUp();
  expect(engine.storage.isFull()).toBe(true);

  disk.setFull(false);
  await save();
  expect(engine.storage.isFull()).toBe(false);
  expect(await engine.body.entries(FIRST_PAGE)).toMatchObject([{ weightKg: 80 }]);
});

test('a wipe empties every table', async () => {
  const { engine, ports } = await createTestPhone({ profile: { weightKg: 81 } });
  await engine.preferences.update({ theme: 'dark' });
  await engine.body.remove((await engine.body.entries(FIRST_PAGE))[0].id);

  await engine.wipe();
  await engine.idle();

  for (const [table] of await ports.sql.values(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  )) {
    expect(await ports.sql.values(`SELECT * FROM ${table}`, []), table).toEqual([]);
  }
});

test('a wipe that cannot tidy up still succeeds, and leaves nothing readable in the file', async () => {
  const sql = await openTestDatabase();
  const { engine, disk, errors, moment } = await createTestPhone({ sql });
  await engine.body.add({ ...weight(moment('2027-03-10T08:00'), 80), note: 'a private note' });
  await engine.idle();
  engine.onChange(() => disk.setFull(true));

  await engine.wipe();
  await engine.idle();

  expect(errors.splice(0)).toMatchObject([{ message: 'database or disk is full' }]);
  const file = new TextDecoder().decode(sql.file());
  expect(file).toContain('body_measurements');
  expect(file).not.toContain('a private note');
});
