import type { Engine } from '@abt/engine';
import * as backgroundTask from 'expo-background-task';
import * as taskManager from 'expo-task-manager';
import { setUpBackgroundTask } from './backgroundTask';

export const defineBackgroundTask = (openEngine: () => Promise<Engine>) =>
  setUpBackgroundTask({ taskManager, backgroundTask }, openEngine, console.error);
