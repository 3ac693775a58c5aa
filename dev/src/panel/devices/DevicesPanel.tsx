import { useState, useSyncExternalStore } from 'react';
import { Action, Section, Switch, type PanelProps } from '../controls';
import { MeasuringControls, type PanelDevice } from './measuring';

const DESCRIPTIONS = {
  cuff: 'A&D UA-651BLE: cuff, sends each record once',
  sharedCuff: 'Beurer BM85: cuff, two users, repeats its memory',
  omronCuff: 'Omron 7C2E: cuff, two users, sends each record once',
  basicCuff: 'Basic BPM: cuff, clock cannot be read or set',
  scale: 'A&D UC-352BLE: scale, weight only',
  analysingScale: 'BF720: scale, users and composition',
  miScaleV1: 'Xiaomi Mi Scale',
  miScaleV2: 'Xiaomi Mi Body Scale',
  ring: 'Colmi R02: ring, steps and sleep',
  watch: 'PineTime: watch, today’s steps',
};
type DeviceKey = keyof typeof DESCRIPTIONS;

function DeviceControls({ device }: { device: PanelDevice }) {
  const isInRange = useSyncExternalStore(device.onChange, () => device.state.isInRange);
  const willDrop = useSyncExternalStore(
    device.onChange,
    () => device.state.packetsUntilDrop !== null,
  );
  return (
    <>
      <MeasuringControls device={device} />
      <div className="row">
        <label>
          <input
            type="checkbox"
            checked={isInRange}
            onChange={() => device.setInRange(!isInRange)}
          />
          In range
        </label>
        <label>
          <input
            type="checkbox"
            checked={willDrop}
            onChange={() => device.dropAfter(willDrop ? null : 2)}
          />
          Drop out mid-transfer, after two packets
        </label>
      </div>
      <div className="row">
        <Action label="Drain the battery" run={() => device.update({ batteryPct: 9 })} />
        <Action label="New batteries (resets the clock)" run={() => device.changeBatteries()} />
      </div>
    </>
  );
}

export function DevicesPanel({ phone: { bluetooth, peripherals } }: PanelProps) {
  const [chosen, setChosen] = useState<DeviceKey>('cuff');
  const scanCount = useSyncExternalStore(bluetooth.onChange, bluetooth.scanCount);
  return (
    <Section title="Bluetooth">
      <div className="row">
        <Switch label="Bluetooth is on" initial onChange={bluetooth.setOn} />
        <Switch label="Bluetooth is allowed" initial onChange={bluetooth.setAllowed} />
        <small>Scans: {scanCount}</small>
      </div>
      <select
        aria-label="Simulated device"
        value={chosen}
        onChange={({ target }) => setChosen(target.value as DeviceKey)}
      >
        {Object.entries(DESCRIPTIONS).map(([key, description]) => (
          <option key={key} value={key}>
            {description}
          </option>
        ))}
      </select>
      <DeviceControls key={chosen} device={peripherals[chosen]} />
    </Section>
  );
}
