import CRC32 from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';
import type { PickedFile } from '../ports';
import { chunksOf, type Content } from './content';
import { FILE_LIMITS, FileRefusal } from './limits';

// Goes by the zip's directory, so that only the wanted entries are read. fflate's streaming
// reader instead searches the packed bytes for signatures, which large files contain by chance.

const SIGNATURE = { local: 0x04034b50, entry: 0x02014b50, end: 0x06054b50, locator64: 0x07064b50 };
const LENGTH = { local: 30, entry: 46, end: 22, locator64: 20, end64: 56, comment: 0xffff };
const METHOD = { stored: 0, deflated: 8 };
const ZIP64_EXTRA = 1;
const SEE_ZIP64_EXTRA = 0xffffffff;
/** Small, because XML unpacks to thirty times as much. */
const PACKED_CHUNK_BYTES = 8 * 1024;

interface Entry {
  path: string;
  size: number;
  packedSize: number;
  offset: number;
  method: number;
  isEncrypted: boolean;
  crc: number;
}

async function readFields(file: PickedFile, offset: number, length: number) {
  if (offset + length > file.size) throw new FileRefusal('zipDamaged');
  const bytes = await file.read(offset, length);
  const uint = (at: number, size: number) =>
    bytes.subarray(at, at + size).reduceRight((value, byte) => value * 256 + byte, 0);
  return { bytes, uint };
}

export const isZip = async (file: PickedFile) =>
  file.size >= 4 && (await readFields(file, 0, 4)).uint(0, 4) === SIGNATURE.local;

async function locateDirectory(file: PickedFile) {
  const length = Math.min(file.size, LENGTH.locator64 + LENGTH.end + LENGTH.comment);
  const { uint } = await readFields(file, file.size - length, length);
  let end = length - LENGTH.end;
  while (end >= 0 && uint(end, 4) !== SIGNATURE.end) end--;
  const locator = end - LENGTH.locator64;
  if (locator < 0) throw new FileRefusal('zipDamaged');
  if (uint(locator, 4) !== SIGNATURE.locator64) {
    return { size: uint(end + 12, 4), offset: uint(end + 16, 4) };
  }
  const end64 = await readFields(file, uint(locator + 8, 8), LENGTH.end64);
  return { size: end64.uint(40, 8), offset: end64.uint(48, 8) };
}

async function readDirectory(file: PickedFile): Promise<Entry[]> {
  const directory = await locateDirectory(file);
  if (directory.size > FILE_LIMITS.wholeBytes) throw new FileRefusal('fileTooLarge');
  const { bytes, uint } = await readFields(file, directory.offset, directory.size);

  const entries: Entry[] = [];
  for (let at = 0; at < directory.size;) {
    if (uint(at, 4) !== SIGNATURE.entry) throw new FileRefusal('zipDamaged');
    const nameEnd = at + LENGTH.entry + uint(at + 28, 2);
    const extrasEnd = nameEnd + uint(at + 30, 2);
    let extra = nameEnd;
    while (extra < extrasEnd && uint(extra, 2) !== ZIP64_EXTRA) extra += 4 + uint(extra + 2, 2);
    let widened = 0;
    const wide = (field: number) =>
      uint(field, 4) === SEE_ZIP64_EXTRA ? uint(extra + 4 + 8 * widened++, 8) : uint(field, 4);

    entries.push({
      path: strFromU8(bytes.subarray(at + LENGTH.entry, nameEnd)).replaceAll('\\', '/'),
      size: wide(at + 24),
      packedSize: wide(at + 20),
      offset: wide(at + 42),
      method: uint(at + 10, 2),
      isEncrypted: uint(at + 8, 2) % 2 === 1,
      crc: uint(at + 16, 4),
    });
    at = extrasEnd + uint(at + 32, 2);
  }
  return entries;
}

async function* inflated(packed: AsyncIterable<Uint8Array>) {
  const ready: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => ready.push(chunk));
  for await (const chunk of packed) {
    try {
      inflate.push(chunk);
    } catch {
      throw new FileRefusal('zipDamaged');
    }
    yield* ready.splice(0);
  }
}

async function* unpack(file: PickedFile, entry: Entry) {
  if (entry.isEncrypted || !Object.values(METHOD).includes(entry.method)) {
    throw new FileRefusal('zipLocked');
  }
  const { uint } = await readFields(file, entry.offset, LENGTH.local);
  const start = entry.offset + LENGTH.local + uint(26, 2) + uint(28, 2);
  const end = Math.min(file.size, start + entry.packedSize);
  const chunks =
    entry.method === METHOD.stored
      ? chunksOf(file, start, end)
      : inflated(chunksOf(file, start, end, PACKED_CHUNK_BYTES));

  let size = 0;
  let crc = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    if (size > entry.size) break;
    crc = CRC32.buf(chunk, crc);
    if (chunk.length > 0) yield chunk;
  }
  if (size !== entry.size || crc >>> 0 !== entry.crc) throw new FileRefusal('zipDamaged');
}

export const zipContents = async (file: PickedFile): Promise<Content[]> =>
  (await readDirectory(file))
    .filter(({ path, size }) => size > 0 && !path.startsWith('__MACOSX/'))
    .map((entry) => ({ path: entry.path, size: entry.size, chunks: () => unpack(file, entry) }));
