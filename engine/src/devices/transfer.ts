import type { Context } from '../context';
import type { BasePorts } from '../ports';
import { findProfile } from '../profile/queries';
import { DRIVERS } from './drivers';
import { DeviceRefusal, type DriverSession, type Report } from './drivers/driver';
import { createIntake } from './intake';
import { mayWantBond, type Link } from './link';
import { BluetoothError } from './port';
import { findPairing } from './queries';
import type { Pairing } from './tables';

export type TransferProblem = DeviceRefusal['reason'] | 'interrupted' | 'notBonded' | 'notSaved';

/** Runs one device's driver over a link, and saves each report as it comes. */
export function createTransfers(
  context: Context,
  { reportError }: Pick<BasePorts, 'reportError'>,
  bleId: string,
) {
  const { db, time, randomId } = context;
  const intake = createIntake(context, bleId);

  const sessionOf = async ({
    name,
    slot,
    consentCode,
    memory,
  }: Pairing): Promise<DriverSession> => ({
    name,
    memory,
    consent: slot === null || consentCode === null ? null : { slot, code: consentCode },
    profile: await findProfile(db),
    now: time.moment,
    randomNumber: () => parseInt(randomId().slice(0, 8), 16),
  });

  /** Whether everything that has arrived is saved now. */
  async function save() {
    await intake.flush().catch(reportError);
    return !intake.hasUnsaved();
  }

  function problemOf(error: unknown): TransferProblem {
    if (error instanceof DeviceRefusal) return error.reason;
    if (!(error instanceof BluetoothError)) reportError(error);
    return mayWantBond(error) ? 'notBonded' : 'interrupted';
  }

  async function read(link: Link, onSaved: (report: Report) => void) {
    intake.add({ type: 'connected' });
    const pairing = (await save()) && (await findPairing(db, bleId));
    if (!pairing) return null;
    for await (const report of DRIVERS[pairing.driver].read(link, await sessionOf(pairing))) {
      const hasFailed = intake.hasUnsaved();
      intake.add(report);
      if (!hasFailed && (await save())) onSaved(report);
      // Hanging up leaves the rest on the device. What has arrived already is still collected.
      else void link.close();
    }
    return null;
  }

  return {
    saveLeftovers: save,
    hasJustHeld: intake.hasJustHeld,
    async run(link: Link, onSaved: (report: Report) => void): Promise<TransferProblem | null> {
      const problem = await read(link, onSaved).catch(problemOf);
      await link.close();
      return intake.hasUnsaved() ? 'notSaved' : problem;
    },
  };
}
