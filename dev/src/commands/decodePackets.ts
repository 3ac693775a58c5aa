import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { captureSchema, replayCapture } from './replayCapture';

function readCaptures(file: string | undefined) {
  try {
    if (!file) throw new Error('Usage: npm run -s decode-packets -- FILE');
    return z.array(captureSchema).parse(JSON.parse(new TextDecoder().decode(readFileSync(file))));
  } catch (error) {
    console.error(error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message);
    return process.exit(2);
  }
}

console.log(JSON.stringify(readCaptures(process.argv[2]).map(replayCapture), null, 2));
