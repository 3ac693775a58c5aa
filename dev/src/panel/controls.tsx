import type { Engine } from '@abt/engine';
import { useState, type PropsWithChildren } from 'react';
import type { SimulatedPhone } from '../stand-ins/simulatedPhone';

export interface PanelProps {
  phone: SimulatedPhone;
  engine: Engine;
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <details open aria-label={title}>
      <summary>{title}</summary>
      <div className="stack">{children}</div>
    </details>
  );
}

/** A button that stays disabled until its work is done. */
export function Action({ label, run }: { label: string; run: () => unknown }) {
  const [isBusy, setBusy] = useState(false);
  const start = () => {
    setBusy(true);
    void Promise.resolve(run()).finally(() => setBusy(false));
  };
  return (
    <button disabled={isBusy} onClick={start}>
      {label}
    </button>
  );
}

export function Switch({
  label,
  initial,
  onChange,
}: {
  label: string;
  initial: boolean;
  onChange: (isOn: boolean) => void;
}) {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={initial}
        onChange={({ target }) => onChange(target.checked)}
      />
      {label}
    </label>
  );
}
