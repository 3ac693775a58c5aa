import { App } from '@abt/app/src/App';
import { Suspense, use } from 'react';
import { Panel } from '../panel/Panel';
import { StoragePanel } from '../panel/StoragePanel';
import type { BrowserPhone } from './browserPhone';
import './workbench.css';

/** The real app at phone size, beside the panel that operates its stand-ins. */
export function Workbench({ opening }: { opening: Promise<BrowserPhone | null> }) {
  const browserPhone = use(opening);
  if (!browserPhone) {
    return (
      <main className="second-tab">
        <h1>The app is open in another tab</h1>
        <p>Its database serves one tab at a time. Close the other tab, then reload this one.</p>
        <button onClick={() => location.reload()}>Reload</button>
      </main>
    );
  }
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
