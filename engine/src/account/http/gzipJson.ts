import { concatBytes } from '@noble/hashes/utils.js';
import { Gzip, strToU8 } from 'fflate';
import { createTask } from '../../transfer/task';

const CHUNK_BYTES = 32 * 1024;

/** Yields to the event loop between chunks: a full page would block the JS thread of a slow phone. */
export async function gzipJson(value: unknown): Promise<Uint8Array<ArrayBuffer>> {
  const task = createTask();
  const input = strToU8(JSON.stringify(value));
  const outputChunks: Uint8Array[] = [];
  const gzip = new Gzip({ level: 1 }, (chunk) => outputChunks.push(chunk));
  for (let start = 0; start < input.length; start += CHUNK_BYTES) {
    await task.pace(start / input.length);
    const end = start + CHUNK_BYTES;
    gzip.push(input.subarray(start, end), end >= input.length);
  }
  return new Uint8Array(concatBytes(...outputChunks));
}
