import { useState } from 'react';
import type { SimulatedPhone } from '../../stand-ins/simulatedPhone';
import { Action } from '../controls';

type Peripherals = SimulatedPhone['peripherals'];
export type PanelDevice = Peripherals[keyof Peripherals];
type Props<Kind> = { device: Extract<PanelDevice, { kind: Kind }> };

function useNumberInput(label: string, initial: number) {
  const [value, setValue] = useState(initial);
  const input = (
    <label>
      {label}
      <input
        type="number"
        min={0}
        step="any"
        defaultValue={initial}
        onChange={({ target }) => setValue(Number(target.value))}
      />
    </label>
  );
  return [value, input] as const;
}

function CuffControls({ device }: Props<'cuff'>) {
  const [systolic, systolicInput] = useNumberInput('Systolic', 124);
  const [diastolic, diastolicInput] = useNumberInput('Diastolic', 79);
  const [pulse, pulseInput] = useNumberInput('Pulse', 66);
  const [user, userInput] = useNumberInput('User', 1);
  const reading = { systolic, diastolic, pulse, user };
  return (
    <>
      <div className="row">
        {systolicInput}
        {diastolicInput}
        {pulseInput}
        {device.hasUsers && userInput}
      </div>
      <div className="row">
        <Action label="Take a reading" run={() => device.measure(reading)} />
        <Action
          label="With irregular pulse"
          run={() => device.measure({ ...reading, irregularPulse: true })}
        />
        <Action label="Fail" run={device.failMeasurement} />
      </div>
    </>
  );
}

function ScaleControls({ device }: Props<'scale'>) {
  const [weightKg, weightInput] = useNumberInput('kg', 80);
  const [fatPct, fatInput] = useNumberInput('Fat %', 21);
  const [user, userInput] = useNumberInput('User', 1);
  return (
    <div className="row">
      {weightInput}
      {device.hasUsers && fatInput}
      {device.hasUsers && userInput}
      <Action label="Step on" run={() => device.weigh({ weightKg, fatPct, user })} />
    </div>
  );
}

function TrackerControls({ device }: Props<'ring' | 'watch'>) {
  const [steps, stepsInput] = useNumberInput('Steps', 8200);
  return (
    <div className="row">
      {stepsInput}
      <Action label="Walk" run={() => device.walk(steps)} />
      {device.kind === 'ring' ? (
        <>
          <Action label="Walk yesterday" run={() => device.walk(steps, { daysAgo: 1 })} />
          <Action label="Sleep" run={() => device.sleep()} />
        </>
      ) : (
        <Action label="Restart" run={device.restart} />
      )}
    </div>
  );
}

export function MeasuringControls({ device }: { device: PanelDevice }) {
  if (device.kind === 'cuff') return <CuffControls device={device} />;
  if (device.kind === 'scale') return <ScaleControls device={device} />;
  return <TrackerControls device={device} />;
}
