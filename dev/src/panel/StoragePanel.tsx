import type { DiskFault } from '../stand-ins/disk';
import { Section, Switch, type PanelProps } from './controls';

const LABELS: [DiskFault, string][] = [
  ['full', 'Storage is full'],
  ['unreadable', 'Reading fails'],
  ['hanging', 'Saving hangs until a reload'],
  ['failingMigration', 'A migration fails at launch'],
  ['newerDatabase', 'The database is newer at launch'],
];

/** It needs no engine, since these faults can keep one from starting. */
export function StoragePanel({ phone: { disk } }: Pick<PanelProps, 'phone'>) {
  return (
    <Section title="Storage">
      {LABELS.map(([fault, label]) => (
        <Switch
          key={fault}
          label={label}
          initial={disk.has(fault)}
          onChange={(isPresent) => disk.set(fault, isPresent)}
        />
      ))}
    </Section>
  );
}
