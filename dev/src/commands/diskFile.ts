import type { PickedFile } from '@abt/engine';
import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { basename } from 'node:path';

export function openDiskFile(path: string): PickedFile {
  const descriptor = openSync(path, 'r');
  return {
    name: basename(path),
    size: fstatSync(descriptor).size,
    read(offset, length) {
      const bytes = new Uint8Array(length);
      return Promise.resolve(bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset)));
    },
    close: () => closeSync(descriptor),
  };
}
