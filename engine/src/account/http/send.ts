import type { z } from 'zod';
import { ServerFailure } from '../../sync/ports';

const TIMEOUT_MS = 15_000;

const REASONS: Record<number, ServerFailure['reason']> = {
  401: 'unauthorized',
  409: 'unknownCursor',
  410: 'erased',
};

export interface HttpRequest {
  method: 'GET' | 'POST' | 'DELETE';
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  signal?: AbortSignal;
}

export type Fetch = (url: string, request: HttpRequest) => Promise<Response>;

/** Returns the text of a successful reply. The time limit includes reading it. */
export async function send(fetch: Fetch, url: string, request: HttpRequest): Promise<string> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  request.signal?.addEventListener('abort', abort);
  if (request.signal?.aborted) abort();
  try {
    const response = await fetch(url, { ...request, signal: controller.signal });
    const text = await response.text();
    if (response.ok) return text;
    throw new ServerFailure(
      REASONS[response.status] ?? 'unreachable',
      1000 * (Number(response.headers.get('retry-after')) || 0),
    );
  } catch (error) {
    throw error instanceof ServerFailure ? error : new ServerFailure('unreachable');
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener('abort', abort);
  }
}

/** What is not our JSON came from something in between, such as a hotel's login page. */
export function readReply<Reply>(schema: z.ZodType<Reply>, text: string): Reply {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new ServerFailure('unreachable');
  }
}
