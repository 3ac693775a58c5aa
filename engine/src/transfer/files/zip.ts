import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { OutgoingFile } from '../ports';

export interface TextFile {
  name: string;
  pieces: AsyncIterable<string>;
}

/** Packs each piece as it comes, so that only the packed bytes are held. */
export async function zipOf(name: string, files: readonly TextFile[]): Promise<OutgoingFile> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const file of files) {
    const entry = new ZipDeflate(file.name);
    zip.add(entry);
    for await (const piece of file.pieces) entry.push(strToU8(piece));
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  return { name, mimeType: 'application/zip', chunks };
}
