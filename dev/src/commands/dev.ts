import concurrently from 'concurrently';
import { setTimeout } from 'node:timers/promises';
import { backendCommands } from '../backend/processes';
import { databaseAdvice, provideDatabase } from '../backend/database';
import { settings } from '../backend/settings';

const POLL_INTERVAL_MS = 250;

const { origin, port } = new URL(settings.WEB_REDIRECT_URI);
const app = { name: 'app', command: `npm start -s -w dev -- --port ${port}` };

async function chooseCommands() {
  try {
    const DATABASE_URL = await provideDatabase('abt_dev');
    const env = {
      EXPO_PUBLIC_SERVER_URL: settings.PUBLIC_URL,
      EXPO_PUBLIC_MAILBOX_URL: settings.MAILBOX_URL,
    };
    return [
      ...backendCommands({ ...settings, DATABASE_URL }, 'tsx watch --clear-screen=false'),
      { ...app, env },
    ];
  } catch (error) {
    console.log(`${databaseAdvice(error)} Until then the app runs without sign-in.`);
    return [app];
  }
}

const isAppListening = () =>
  fetch(origin, { method: 'HEAD' }).then(
    () => true,
    () => false,
  );

async function printUrlWhenListening() {
  // The timer is unreferenced, so that a failed start can end the process.
  while (!(await isAppListening())) await setTimeout(POLL_INTERVAL_MS, null, { ref: false });
  console.log(`Open ${origin}`);
}

async function start() {
  const commands = await chooseCommands();
  void printUrlWhenListening();
  await concurrently(commands, { killOthersOn: ['failure', 'success'] }).result;
}

start().catch(() => (process.exitCode = 1));
