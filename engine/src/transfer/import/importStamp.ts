import { stampOfReport, type Source, type Stamp } from '@abt/core';

// A row of this app's CSV export is a copy: it has the id of an original record, which a sync or a
// backup can deliver later, usually with `updatedAt` 0. A copy and its tombstone must both lose to
// that original. Their versions are therefore counted in `writerId`, behind a prefix that sorts
// below every phone's writer id.

const COPY_WRITER_PATTERN = /^-(\d+)-/;
const COPY_VERSION_DIGITS = 6;

const formatCopyWriterId = (copyVersion: number, writerId: string) =>
  `-${String(copyVersion).padStart(COPY_VERSION_DIGITS, '0')}-${writerId}`;

/** Returns the stamp for an import, or its undo, that replaces the version `previous`. */
export function createImportStamp(source: Source, writerId: string, previous?: Stamp): Stamp {
  if (source === 'file') return { updatedAt: stampOfReport(previous), writerId };

  const copyVersion = previous && COPY_WRITER_PATTERN.exec(previous.writerId)?.[1];
  if (!copyVersion) {
    return { updatedAt: stampOfReport(previous), writerId: formatCopyWriterId(0, writerId) };
  }
  return {
    updatedAt: previous.updatedAt,
    writerId: formatCopyWriterId(Number(copyVersion) + 1, writerId),
  };
}

export const isOriginalRecord = ({ source, writerId }: Stamp & { source: Source }): boolean =>
  source !== 'file' && !COPY_WRITER_PATTERN.test(writerId);
