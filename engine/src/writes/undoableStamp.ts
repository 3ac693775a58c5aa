import { deriveId, isNewer, stampOfReport, type Stamp } from '@abt/core';
import type { Transaction } from './commit';

// An import and the release of a held reading write ids that another phone may write too, and both
// can be undone. The undo must not delete the other phone's record, so these versions leave
// `updatedAt` unchanged and are ordered in `writerId`: `-r<lineage>-<version>-<writer>`.
//
// - The prefix sorts below every plain writer id, so that a source's own report wins.
// - A lineage is a first write with its successors. An earlier lineage ranks above a later one.

const WRITER_ID_PATTERN = /^-r(\d+)-(\d+)-(\w+)/;

/** The difference to any timestamp has 14 digits, so lineages compare correctly as text. */
const LINEAGE_BASE = 9e13;
const VERSION_DIGITS = 6;

const formatWriterId = (lineage: number, version: number, writer: string) =>
  `-r${lineage}-${String(version).padStart(VERSION_DIGITS, '0')}-${writer}`;

function parseWriterId({ writerId }: Stamp) {
  const [, lineage, version, writer] = WRITER_ID_PATTERN.exec(writerId) ?? [];
  return writer ? { lineage: Number(lineage), version: Number(version), writer } : null;
}

/** Returns the stamp for an import, a release or their undo that replaces the version `previous`. */
export function createUndoableStamp({ now, writerId }: Transaction, previous?: Stamp): Stamp {
  const parsed = previous && parseWriterId(previous);
  const stamp = {
    updatedAt: previous?.updatedAt ?? 0,
    writerId: parsed
      ? formatWriterId(parsed.lineage, parsed.version + 1, writerId)
      : formatWriterId(LINEAGE_BASE - now, 0, writerId),
  };
  if (!previous || isNewer(stamp, previous)) return stamp;
  return { ...stamp, updatedAt: stampOfReport(previous) };
}

/** False once an edit or another writer's version has replaced the one that `writerId` wrote. */
export const isUndoableBy = (writerId: string, stamp: Stamp): boolean =>
  parseWriterId(stamp)?.writer === writerId;

/**
 * If `tombstone` undoes another lineage and would still replace `record`, returns a stamp for
 * `record` above it. That stamp keeps the record's writer, who can therefore still undo it.
 */
export function getStampAboveUndo(record: Stamp, tombstone: Stamp): Stamp | null {
  const write = parseWriterId(record);
  const undo = parseWriterId(tombstone);
  if (!write || !undo || write.lineage === undo.lineage || isNewer(record, tombstone)) return null;
  // Adding `write.version` preserves the order among the versions of `record`.
  const version = undo.version + 1 + write.version;
  // The writer can reach `version` itself, with other values. Equal stamps would never converge.
  const uniqueSuffix = deriveId(record.updatedAt, record.writerId);
  return {
    updatedAt: tombstone.updatedAt,
    writerId: `${formatWriterId(undo.lineage, version, write.writer)}-${uniqueSuffix}`,
  };
}
