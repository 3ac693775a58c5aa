/**
 * SQLite's file in the browser serves one tab, so the lock is held until the page unloads.
 * There is no timeout: on a slow machine it could not tell a reload from a second tab.
 */
export function acquireDatabaseLock() {
  return new Promise<void>((resolve, reject) => {
    const holdLock = () => new Promise<never>(() => resolve());
    navigator.locks.request('database', holdLock).catch(reject);
  });
}
