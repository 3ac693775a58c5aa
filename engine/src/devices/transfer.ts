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
  initialPairing: Pairing,
) {
  const { db, time, randomId } = context;
  const driver = DRIVERS[initialPairing.driver];
  const intake = createIntake(context, initialPairing);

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

  /**
   * Disconnecting leaves the remaining records on the device. A cuff is read to the end first,
   * because its last record may be critical.
   */
  async function handleUnsavedReport(link: Link, report: Report) {
    if (!driver.mayRaiseWarning || report.type === 'caughtUp') void link.close();
    else if (report.type === 'record') await intake.warnOfUnsavedReadings().catch(reportError);
  }

  async function read(link: Link, onSaved: (report: Report) => void) {
    intake.add({ type: 'connected' });
    if (!(await save()) && !driver.mayRaiseWarning) return null;
    const pairing = await findPairing(db, initialPairing.bleId);
    if (!pairing) return null;
    for await (const report of driver.read(link, await sessionOf(pairing))) {
      const hasFailed = intake.hasUnsaved();
      intake.add(report);
      if (!hasFailed && (await save())) onSaved(report);
      else await handleUnsavedReport(link, report);
    }
    return null;
  }

  return {
    saveLeftovers: save,
    hasUnsaved: intake.hasUnsaved,
    hasJustHeld: intake.hasJustHeld,
    async run(link: Link, onSaved: (report: Report) => void): Promise<TransferProblem | null> {
      const problem = await read(link, onSaved).catch(problemOf);
      await link.close();
      return intake.hasUnsaved() ? 'notSaved' : problem;
    },
  };
}
