import type { Files, OutgoingFile, PickedFile, TransferPorts } from '@abt/engine';

export interface TransferSetup {
  /** Without it, the user picks nothing. */
  pickFile?: Files['pick'];
  onShare?: (file: File) => void;
}

export const pickedBlob = (name: string, blob: Blob): PickedFile => ({
  name,
  size: blob.size,
  read: async (offset, length) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  close: () => undefined,
});

const fileOf = ({ name, mimeType, chunks }: OutgoingFile) =>
  new File(
    chunks.map((chunk) => new Uint8Array(chunk)),
    name,
    { type: mimeType },
  );

export function createTransferStandIns({ pickFile, onShare }: TransferSetup) {
  let lastShared: File | null = null;
  const ports: TransferPorts = {
    files: {
      pick: pickFile ?? (() => Promise.resolve(null)),
      share(file) {
        lastShared = fileOf(file);
        onShare?.(lastShared);
        return Promise.resolve();
      },
      removePicked: () => Promise.resolve(),
      removeCopies() {
        lastShared = null;
        return Promise.resolve();
      },
    },
  };
  return { ports, sharedFile: () => lastShared };
}
