import { Refusal } from '../../refusal';

const MB = 1024 * 1024;

export const FILE_LIMITS = {
  /** Of a picked file, and of all that is unpacked from it. */
  bytes: 20 * 1024 * MB,
  /** Tables, JSON files and a zip's directory are held in memory whole. */
  wholeBytes: 64 * MB,
  tableRows: 1_000_000,
  lineLength: 256 * 1024,
  records: 2_000_000,
};

export type FileFault =
  | 'fileEmpty'
  | 'fileUnknown'
  | 'fileIsWorkbook'
  | 'fileTooLarge'
  | 'lineTooLong'
  | 'brokenQuote'
  | 'jsonDamaged'
  | 'zipDamaged'
  | 'zipLocked'
  | 'backupDamaged'
  | 'backupNewer';

export class FileRefusal extends Refusal {
  constructor(
    readonly fault: FileFault,
    readonly place: { file?: string; line?: number } = {},
  ) {
    super(fault);
  }
}
