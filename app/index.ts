import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { defineBackgroundTask } from './src/platform/background-task';
import { openEngine } from './src/platform/openEngine';
import { shell } from './src/platform/shell';
import { keepDatabaseOutOfBackups } from './src/platform/system-backup';

// The system also launches the app without a screen: for its task, a cuff or a HealthKit update.
defineBackgroundTask(openEngine);
keepDatabaseOutOfBackups().catch(console.error);
openEngine().catch(console.error);

registerRootComponent(() => createElement(App, { openEngine, shell }));
