import { createAccount } from './account';
import { createActivity } from './activity';
import { createBody } from './body';
import { createCompanion } from './companion';
import { createContext } from './context';
import { createDevices } from './devices';
import { createHabits } from './habits';
import { createHealthStore } from './health-store';
import { createHeart } from './heart';
import { createHeartRate } from './heart-rate';
import { createMeasuringWeek } from './measuring-week';
import type { Ports } from './ports';
import { createPreferences } from './preferences';
import { createProfile } from './profile';
import { createProgress } from './progress';
import { createReminders } from './reminders';
import { createReport } from './report';
import { createSleep } from './sleep';
import { createTransfer } from './transfer';
import { ingest, type Drafts } from './writes/ingest';

/** The app without its screens. Rejects with a `MigrationError` if the database cannot be opened. */
export async function createEngine(ports: Ports) {
  const context = await createContext(ports);
  const { storage, time, appState, onChange, start, runInBackground, idle, wipe } = context;
  const habits = createHabits(context);
  return {
    profile: createProfile(context),
    preferences: createPreferences(context),
    activity: createActivity(context),
    sleep: createSleep(context),
    body: createBody(context),
    heart: createHeart(context),
    heartRate: createHeartRate(context),
    companion: createCompanion(context, habits.list),
    habits,
    measuringWeek: createMeasuringWeek(context),
    progress: createProgress(context),
    report: createReport(context),
    devices: createDevices(context, ports),
    healthStore: createHealthStore(context, ports),
    transfer: createTransfer(context, ports),
    account: createAccount(context, ports),
    reminders: createReminders(context, ports),
    ingest: (drafts: Drafts) => context.commit((tx) => ingest(tx, drafts)),
    storage,
    time,
    appState,
    onChange,
    pauseBulkWrites: context.pauseBulkWrites,
    start,
    runInBackground,
    idle,
    wipe,
  };
}

export type Engine = Awaited<ReturnType<typeof createEngine>>;
