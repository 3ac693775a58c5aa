import concurrently from 'concurrently';
import { backendCommands } from '../backend/processes';
import { databaseAdvice, provideDatabase } from '../backend/database';
import { settings } from '../backend/settings';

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

async function start() {
  const commands = await chooseCommands();
  console.log(`Open ${origin}`);
  await concurrently(commands, { killOthersOn: ['failure', 'success'] }).result;
}

start().catch(() => (process.exitCode = 1));
