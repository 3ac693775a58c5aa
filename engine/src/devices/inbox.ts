import type { GattAttribute } from './port';

export interface Packet {
  from: GattAttribute;
  bytes: Uint8Array;
}

/** Queues what a device sends, so that nothing is lost while an earlier packet is being saved. */
export function createInbox() {
  const queue: Packet[] = [];
  let ending: { failure?: Error } | undefined;
  let wake: (() => void) | undefined;

  /** Skips packets that are not `wanted`. Null after `patienceMs`, or once the device has left. */
  async function next(patienceMs: number, wanted?: (bytes: Uint8Array) => boolean) {
    const patience = { isOver: false };
    const timer = setTimeout(() => {
      patience.isOver = true;
      wake?.();
    }, patienceMs);
    try {
      for (;;) {
        const packet = queue.shift();
        if (packet && (wanted?.(packet.bytes) ?? true)) return packet;
        if (packet) continue;
        if (ending?.failure) throw ending.failure;
        if (ending || patience.isOver) return null;
        await new Promise<void>((resolve) => (wake = resolve));
      }
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    next,
    async *untilSilence(silenceMs: number) {
      for (let packet; (packet = await next(silenceMs));) yield packet;
    },
    add(packet: Packet) {
      queue.push(packet);
      wake?.();
    },
    /** What is queued is still delivered first. */
    end(failure?: Error) {
      ending ??= { failure };
      wake?.();
    },
  };
}

export type Inbox = Pick<ReturnType<typeof createInbox>, 'next' | 'untilSilence'>;
