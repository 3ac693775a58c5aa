import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { openEngine } from './src/platform/openEngine';
import { shell } from './src/platform/shell';

registerRootComponent(() => createElement(App, { openEngine, shell }));
