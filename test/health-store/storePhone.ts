import { ALL_TIME } from '@abt/core';
import { HEALTH_TYPES } from '@abt/engine';
import { createTestPhone } from '../support/testPhone';

export const PLATFORMS = ['healthConnect', 'appleHealth'];

/** A phone whose real adapter reads a simulated store. Today is 10 March 2027. */
export async function createStorePhone(platform, { settings = {}, ...options } = {}) {
  const phone = await createTestPhone(options);
  const store = phone.healthStore;
  store.configure({ platform, ...settings });
  /** `08:00` is today, `03-09T08:00` this year. */
  const at = (time) => phone.moment('2027-03-10T00:00'.slice(0, -time.length) + time).at;

  return Object.assign(phone, {
    store,
    at,
    write: (type, writer, time, value, more = {}) =>
      store.write({ type, writer, start: at(time), value, ...more }),
    /** Takes a writer, then times with the stage that runs between each two. */
    writeSleep(id, writer, ...course) {
      const stages = course.flatMap((stage, index) =>
        index % 2 ? { stage, start: at(course[index - 1]), end: at(course[index + 1]) } : [],
      );
      const span = { start: stages[0].start, end: stages.at(-1).end };
      store.write({ id, type: 'sleep', writer, ...span, value: 0, stages });
    },
    async connect(...types) {
      await phone.engine.healthStore.enable(types.length > 0 ? types : HEALTH_TYPES);
      await phone.engine.idle();
    },
    async reopen() {
      phone.appState.setActive(true);
      await phone.engine.idle();
    },
    status: () => phone.engine.healthStore.status(),
    steps: async () =>
      Object.fromEntries(
        (await phone.engine.activity.daysWithin(ALL_TIME)).map(({ date, steps }) => [date, steps]),
      ),
    nights: async () => (await phone.engine.sleep.daysWithin(ALL_TIME)).map(({ night }) => night),
    weights: () => phone.engine.body.entries({ offset: 0, limit: 5000 }),
    readings: () => phone.engine.heart.entries({ offset: 0, limit: 5000 }),
  });
}
