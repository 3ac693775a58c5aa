import type { Engine, Page } from '@abt/engine';
import type { ComponentType } from 'react';
import type { Subject } from './subjects';

/** How a subject's entries are read and shown, on its screen and in its full list. */
export interface EntryList<Entry extends { id: string }> {
  subject: Subject;
  /** Tells a subject's second list from its first. */
  name?: string;
  read: (engine: Engine, page: Page) => Promise<Entry[]>;
  Row: ComponentType<{ entry: Entry }>;
}
