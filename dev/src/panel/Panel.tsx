import { use, useEffect, useState } from 'react';
import type { BrowserPhone } from '../browser/browserPhone';
import { loadSamplePerson } from '../sample/samplePerson';
import { AccountPanel } from './account/AccountPanel';
import { ClockPanel } from './ClockPanel';
import { Action, Section, Switch } from './controls';
import { DevicesPanel } from './devices/DevicesPanel';
import { DisplayPanel } from './DisplayPanel';
import { HealthStorePanel } from './health-store/HealthStorePanel';
import { RemindersPanel } from './reminders/RemindersPanel';

export function Panel({ phone, starting, onShellRequest }: BrowserPhone) {
  const engine = use(starting);
  const [shellRequest, setShellRequest] = useState('nothing yet');
  useEffect(() => onShellRequest(setShellRequest), [onShellRequest]);

  async function reset() {
    await engine.account.withdrawDeletion();
    await engine.wipe();
    localStorage.clear();
    location.reload();
  }

  return (
    <>
      <h1>Developer panel</h1>
      <Section title="Data">
        <div className="row">
          <Action label="Load 90 days" run={() => loadSamplePerson(engine, { days: 90 })} />
          <Action label="Load ten years" run={() => loadSamplePerson(engine, { days: 3650 })} />
          <Action label="Reset everything" run={reset} />
        </div>
      </Section>
      <ClockPanel phone={phone} engine={engine} />
      <Section title="Phone">
        <Switch
          label="App is in the background"
          initial={false}
          onChange={(isAway) => phone.appState.setActive(!isAway)}
        />
        <small>Last asked of the phone: {shellRequest}</small>
      </Section>
      <DisplayPanel engine={engine} />
      <RemindersPanel phone={phone} engine={engine} />
      <DevicesPanel phone={phone} engine={engine} />
      <HealthStorePanel phone={phone} engine={engine} />
      <AccountPanel phone={phone} engine={engine} />
    </>
  );
}
