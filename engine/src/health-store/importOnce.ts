import type { Context } from '../context';
import { takeChanges } from './changes';
import { setToggles, storedConnection, updateConnection } from './connection';
import { readCursors, type Cursor } from './cursors';
import { daysLeft, getStepsPerCommit, isRecheckDue, planHistory, stepBack } from './history';
import type { HealthStore, HealthType } from './port';
import type { Run, Write } from './run';
import { warnOfUnsavedSamples } from './unsavedWarnings';
import { noteWatches } from './watches';

/** What a run's `commit` throws once a toggle, a wipe or leaving the app has called it off. */
export class CalledOff extends Error {}

interface Setting extends Pick<Context, 'db' | 'commit' | 'time' | 'appState' | 'unsavedWarnings'> {
  store: HealthStore;
  /** The user tapped for it. */
  isAskedFor: boolean;
  /** Has the run called off as soon as the app leaves the screen. */
  keepToForeground: () => void;
}

/** Returns the types to read, and the write that applies revocations. Null if none can be read now. */
async function readAccess({ db, appState, store, keepToForeground }: Setting) {
  const enabledTypes = (await readCursors(db)).map(({ type }) => type);
  if (enabledTypes.length === 0 || (await store.availability()) !== 'available') return null;
  const { allowed, inBackground, history, isLocked } = await store.access(enabledTypes);
  if (isLocked || !(appState.isActive() || inBackground)) return null;
  // A read that slips into the background can come back empty, and would pass for a gap.
  if (!inBackground) keepToForeground();

  const revokedTypes = enabledTypes.filter((type) => allowed?.includes(type) === false);
  const saveAccess: Write = async (tx) => {
    await setToggles(tx, revokedTypes, 'refused');
    await updateConnection(tx, { inBackground, history, hasFailed: false });
  };
  return { types: enabledTypes.filter((type) => !revokedTypes.includes(type)), saveAccess };
}

async function catchUp(run: Run, { type, token }: Cursor, isAskedFor: boolean) {
  const outcome = token === null ? 'expired' : await takeChanges(run, type, token);
  const cursor = (await readCursors(run.db)).find((each) => each.type === type);
  if (!cursor) throw new CalledOff();
  if (outcome === 'expired') {
    // Taken before the history is read, so that nothing written meanwhile is missed.
    const fresh = { ...cursor, token: await run.store.startToken(type) };
    await planHistory(run, fresh, { anew: true });
  } else {
    await planHistory(run, cursor, { anew: isRecheckDue(run, cursor, isAskedFor) });
  }
  if (outcome === 'news') await noteWatches(run, type);
}

/** Takes each type's changes, then what is left of its history. A type that fails stops no other. */
async function importTypes(run: Run, isAskedFor: boolean): Promise<void> {
  const { db, commit, types } = run;
  const failures = new Map<HealthType, unknown>();
  const attempt = <T>({ type }: Cursor, work: Promise<T>) =>
    work.catch((error: unknown) => {
      if (error instanceof CalledOff) throw error;
      failures.set(type, error);
      return null;
    });
  const working = async () =>
    (await readCursors(db)).filter(({ type }) => types.includes(type) && !failures.has(type));
  const unfinished = async () =>
    (await working()).filter((cursor) => daysLeft(cursor, run.today) > 0);

  for (const cursor of await working()) await attempt(cursor, catchUp(run, cursor, isAskedFor));
  let finishedStepCount = 0;
  for (let left = await unfinished(); left.length > 0; left = await unfinished()) {
    const stepCount = getStepsPerCommit(finishedStepCount);
    const writes: (Write | null)[] = [];
    for (const cursor of left) {
      if (cursor.readBackTo === null) await attempt(cursor, noteWatches(run, cursor.type));
      writes.push(await attempt(cursor, stepBack(run, cursor, stepCount)));
    }
    // One commit for all types: each commit makes the open screens read again.
    await commit(async (tx) => {
      for (const write of writes) await write?.(tx);
    });
    finishedStepCount += stepCount;
  }

  if (failures.size > 0) throw [...failures.values()][0];
  await commit(async (tx) => {
    const { firstImportAt } = await storedConnection.read(tx.db);
    await updateConnection(tx, { firstImportAt: firstImportAt ?? run.now, lastImportAt: tx.now });
  });
}

export async function importOnce(setting: Setting): Promise<void> {
  const { db, commit, time, unsavedWarnings, store, isAskedFor } = setting;
  const access = await readAccess(setting);
  if (!access) return;
  const { types, saveAccess } = access;
  const at = { now: time.now(), today: time.today(), timeZone: time.timeZone() };
  const run: Run = { store, db, commit, types, ...at };
  try {
    await commit(saveAccess);
    if (types.length > 0) await importTypes(run, isAskedFor);
  } catch (error) {
    if (error instanceof CalledOff) throw error;
    // If the store is what failed, this rejects too, and must not replace `error`.
    await Promise.allSettled([warnOfUnsavedSamples(run, unsavedWarnings)]);
    throw error;
  }
}
