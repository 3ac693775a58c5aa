import { isomorphicDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';
import type { PickedFile } from '../ports';
import type { Task } from '../task';
import { FILE_LIMITS, FileRefusal } from './limits';

/** A loose file, or one inside a zip. */
export interface Content {
  path: string;
  size: number;
  chunks: () => AsyncIterable<Uint8Array>;
}

const CHUNK_BYTES = 64 * 1024;
const HEAD_LENGTH = 32 * 1024;
const ENCODING_SAMPLE_BYTES = 4096;
const UNICODE = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];

export const fileNameOf = ({ path }: Content) => path.slice(path.lastIndexOf('/') + 1);

export async function* chunksOf(file: PickedFile, start: number, end: number, size = CHUNK_BYTES) {
  for (let offset = start; offset < end; offset += size) {
    yield await file.read(offset, Math.min(size, end - offset));
  }
}

export const looseContent = (file: PickedFile): Content => ({
  path: file.name,
  size: file.size,
  chunks: () => chunksOf(file, 0, file.size),
});

async function* pacedChunks(content: Content, task?: Task) {
  let done = 0;
  for await (const chunk of content.chunks()) {
    yield chunk;
    done += chunk.length;
    await task?.pace(done / content.size);
  }
}

/** For files that only programs write, which are UTF-8. */
export async function* streamText(content: Content, task?: Task) {
  const decoder = new TextDecoder();
  for await (const chunk of pacedChunks(content, task))
    yield decoder.decode(chunk, { stream: true });
}

/** A character for each byte. Much quicker, where only the ASCII parts are of interest. */
export async function* streamAscii(content: Content, task: Task) {
  for await (const chunk of pacedChunks(content, task)) yield isomorphicDecode(chunk);
}

/** Enough of the start to tell what kind of file it is. */
export async function headOf(content: Content): Promise<string> {
  let head = '';
  for await (const text of streamText(content)) {
    head += text;
    if (head.length >= HEAD_LENGTH) break;
  }
  return head;
}

/** A table has too few words to tell one code page from another. */
function decode(bytes: Uint8Array): string {
  const firstTellingByte = bytes.findIndex((byte) => byte > 127);
  const sample = bytes.subarray(Math.max(0, firstTellingByte)).subarray(0, ENCODING_SAMPLE_BYTES);
  const encoding = analyse(sample).find(({ name }) => UNICODE.includes(name));
  return new TextDecoder(encoding?.name ?? 'windows-1252').decode(bytes);
}

export async function wholeText(content: Content, task: Task): Promise<string> {
  if (content.size > FILE_LIMITS.wholeBytes) throw new FileRefusal('fileTooLarge');
  const bytes = new Uint8Array(content.size);
  let done = 0;
  for await (const chunk of pacedChunks(content, task)) {
    bytes.set(chunk, done);
    done += chunk.length;
  }
  return decode(bytes);
}
