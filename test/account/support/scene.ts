import { beforeAll, expect, onTestFinished } from 'vitest';
import { FIRST_PAGE, weight } from '../../support/entries';
import { startBackend } from './backend';
import { connectPhone, newEmail } from './phones';

export let backend;

/** Gives the test file that calls it a `backend` of its own. */
export const useBackend = () =>
  beforeAll(async () => {
    backend = await startBackend();
    return backend.stop;
  });

/** The test fails if the phone leaves anything in `errors`. */
export async function newPhone(options = {}) {
  const phone = await connectPhone(backend, options);
  onTestFinished(() => expect(phone.errors).toEqual([]));
  return phone;
}

/** Phones that have signed in to one new account, one for each set of options. */
export async function signedIn(...optionsOfEach) {
  const email = newEmail();
  const phones = [];
  for (const options of optionsOfEach) {
    const phone = await newPhone(options);
    await phone.signIn(email);
    phones.push(phone);
  }
  return phones;
}

export async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync();
}

/** Types a weight and returns its id. */
export async function weigh({ engine, moment }, weightKg, fields = {}) {
  await engine.body.add(weight(moment('2027-03-01T08:00'), weightKg, fields));
  return (await engine.body.entries(FIRST_PAGE)).find((entry) => entry.weightKg === weightKg).id;
}

export const weightsOn = async ({ engine }) =>
  (await engine.body.entries(FIRST_PAGE)).map(({ weightKg }) => weightKg).sort();

export const weightsOf = async (email) =>
  (await backend.rowsOf(email, 'body_measurements')).map((row) => row.weight_kg).sort();
