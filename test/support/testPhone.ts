import { createEngine } from '@abt/engine';
import { expect, onTestFinished } from 'vitest';
import { bootPhone } from './bootPhone';

/** A phone with the app open. The test fails if it leaves anything in `errors`. */
export async function createTestPhone(options = {}) {
  const phone = await bootPhone(options);
  let stop = phone.engine.start();
  await phone.engine.idle();
  onTestFinished(() => {
    stop();
    expect(phone.errors).toEqual([]);
  });

  return Object.assign(phone, {
    /** The process keeps running, as when Android destroys the activity. */
    unmountScreens() {
      phone.appState.setActive(false);
      stop();
    },

    /** Ends the app and launches it again on the same database. Returns the new engine. */
    async restart() {
      stop();
      phone.engine = await createEngine(phone.ports);
      stop = phone.engine.start();
      await phone.engine.idle();
      return phone.engine;
    },
  });
}
