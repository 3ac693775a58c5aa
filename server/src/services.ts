import type { CodeDelivery } from './sign-in/codeDelivery';
import type { Database } from './database/connect';
import type { Settings } from './settings';

/** All that the server talks to. */
export interface Services {
  db: Database;
  codeDelivery: CodeDelivery;
  now: () => number;
  settings: Settings;
}
