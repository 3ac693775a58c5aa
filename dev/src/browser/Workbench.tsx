import { App } from '@abt/app/src/App';
import { Suspense, use } from 'react';
import { Panel } from '../panel/Panel';
import { StoragePanel } from '../panel/StoragePanel';
import type { BrowserPhone } from './browserPhone';
import './workbench.css';

/** The real app at phone size, beside the panel that operates its stand-ins. */
export function Workbench({ opening }: { opening: Promise<BrowserPhone> }) {
  const browserPhone = use(opening);
  return (
    <div className="workbench">
      <main className="phone">
        <App openEngine={browserPhone.openEngine} shell={browserPhone.shell} />
      </main>
      <aside className="panel" aria-label="Developer panel">
        <Suspense>
          <Panel {...browserPhone} />
        </Suspense>
        <StoragePanel phone={browserPhone.phone} />
      </aside>
    </div>
  );
}
