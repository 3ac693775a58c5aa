import { MINUTE_MS, type Instant } from '@abt/core';
import type { HealthType } from '@abt/engine';
import { useState } from 'react';
import { nightEndingAt, type NewRecord } from '../../stand-ins/health-store/history';
import { Action, type PanelProps } from '../controls';

interface Kind {
  type: HealthType;
  example: string;
  records: (now: Instant, values: number[]) => NewRecord[];
}

const single = (type: HealthType, writer: NewRecord['writer'], example: string): Kind => ({
  type,
  example,
  records: (now, [value = 0]) => [{ type, writer, start: now, value }],
});

const KINDS = {
  'Watch steps': single('steps', 'watch', '2000'),
  'Phone steps': single('steps', 'phone', '1500'),
  'Watch sleep, h': {
    type: 'sleep',
    example: '7.5',
    records: (now, [hours = 0]) => nightEndingAt(now - (now % MINUTE_MS), hours / 7.5).slice(0, 1),
  },
  'Watch heart rate': single('heartRate', 'watch', '155'),
  'Weight, kg': single('weight', 'scale', '80.5'),
  'Body fat, %': single('bodyFat', 'scale', '19.5'),
  'Pressure, pulse': {
    type: 'pressure',
    example: '185/95 72',
    records: (start, [value = 0, diastolic, pulse]) => [
      { type: 'pressure', writer: 'cuff', start, value, diastolic },
      ...(pulse ? [{ type: 'heartRate', writer: 'cuff', start, value: pulse } as const] : []),
    ],
  },
} satisfies Record<string, Kind>;

/** Writes to the store and deletes from it, as another app would. */
export function StoreWriter({ phone: { healthStore, clock } }: PanelProps) {
  const [name, setName] = useState<keyof typeof KINDS>('Watch steps');
  const [typed, setTyped] = useState<string | null>(null);
  const { type, example, records } = KINDS[name];

  function write() {
    const values = (typed ?? example).split(/[^\d.]+/).map(Number);
    healthStore.write(...records(clock.now(), values));
  }
  function removeNewest() {
    const newest = healthStore.records(type).at(-1);
    if (newest) healthStore.remove(type, [newest.id]);
  }

  return (
    <div className="row">
      <select
        aria-label="Kind of store record"
        value={name}
        onChange={({ target }) => {
          setName(target.value as typeof name);
          setTyped(null);
        }}
      >
        {Object.keys(KINDS).map((each) => (
          <option key={each}>{each}</option>
        ))}
      </select>
      <input
        aria-label="Value of the store record"
        size={6}
        value={typed ?? example}
        onChange={({ target }) => setTyped(target.value)}
      />
      <Action label="Store it" run={write} />
      <Action label="Delete the newest" run={removeNewest} />
    </div>
  );
}
