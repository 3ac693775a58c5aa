import { addDays, clamp, DAY_MS, localDate, type CalendarDate } from '@abt/core';
import {
  COLMI,
  colmiBulkMessage,
  colmiCommand,
  createColmiBulkJoiner,
  decodeColmiBattery,
  decodeColmiNights,
  decodeColmiSteps,
  isColmiDayEmpty,
  isColmiReply,
  toBcd,
} from '../decoders';
import type { Inbox } from '../inbox';
import type { Link } from '../link';
import { BluetoothError } from '../port';
import { clockFields, ifPossible, SILENCE_MS } from './common';
import type { Driver, Report } from './driver';

const channel = (service: string, write: string, notify: string) => ({
  write: { service, characteristic: write + service.slice(8) },
  notify: { service, characteristic: notify + service.slice(8) },
});
const COMMANDS = channel('6e40fff0-b5a3-f393-e0a9-e50e24dcca9e', '6e400002', '6e400003');
const BULK = channel('de5bf728-d711-4e47-af26-65e3012a5dc7', 'de5bf72a', 'de5bf729');

/** Nothing tells when a subscription is live, and a reply before then would be lost. */
const SETTLE_MS = 2000;
const DAYS_BACK = { min: 1, max: 7 };
const ENGLISH = 0x01;
const WHOLE_DAY = [0x0f, 0x00, 0x5f, 0x01];
const SLEEP = { history: [0xff, 0x01], today: [0x00, 0x01], olderFirmware: [0xff] };

/** `'broken'` if the ring stopped answering or a packet was damaged. */
async function fetchDay(link: Link, replies: Inbox, daysAgo: number) {
  await link.write(COMMANDS.write, colmiCommand(COLMI.steps, daysAgo, ...WHOLE_DAY));
  const packets: Uint8Array[] = [];
  for (;;) {
    const packet = await replies.next(SILENCE_MS, (bytes) => isColmiReply(COLMI.steps, bytes));
    if (!packet) return 'broken';
    if (isColmiDayEmpty(packet.bytes)) return null;
    packets.push(packet.bytes);
    const day = decodeColmiSteps(packets);
    if (day) return day;
  }
}

async function fetchNights(link: Link, fragments: Inbox, today: CalendarDate) {
  async function ask(request: number[]) {
    const join = createColmiBulkJoiner(COLMI.sleep);
    await link.writeWithoutResponse(BULK.write, colmiBulkMessage(COLMI.sleep, request));
    for await (const { bytes } of fragments.untilSilence(SILENCE_MS)) {
      const payload = join(bytes);
      if (payload) return decodeColmiNights(payload, today);
    }
    return null;
  }
  const earlier = await ask(SLEEP.history);
  const rest = await ask(earlier ? SLEEP.today : SLEEP.olderFirmware);
  return [...(earlier ?? []), ...(rest ?? [])];
}

export const colmiRing: Driver = {
  type: 'tracker',
  sleeps: false,
  matches: ({ name }) => /^(R0[2369]_|COLMI R)/.test(name ?? ''),
  label: (name) => `Colmi ${name.replace('COLMI ', '')}`,
  fits: (link) => link.has(COMMANDS.write) && link.has(COMMANDS.notify),

  async *read(link, { memory, now }) {
    const replies = link.subscribe(COMMANDS.notify);
    const fragments = link.has(BULK.notify) ? link.subscribe(BULK.notify) : null;
    await link.pause(SETTLE_MS);

    async function ask(command: number, ...parameters: number[]) {
      await link.write(COMMANDS.write, colmiCommand(command, ...parameters));
      return replies.next(SILENCE_MS, (bytes) => isColmiReply(command, bytes));
    }
    const start = now();
    const today = localDate(start);
    const [year, ...rest] = clockFields(start);
    await ask(COLMI.setTime, ...[year - 2000, ...rest].map(toBcd), ENGLISH);
    const battery = await ask(COLMI.battery);
    yield { type: 'battery', batteryPct: battery && decodeColmiBattery(battery.bytes) };

    const daysBack = clamp(
      Math.ceil((start.at - (memory.stepsFetchedAt ?? 0)) / DAY_MS),
      DAYS_BACK,
    );
    // A ring whose clock was never set files its steps under some date long ago.
    const oldest = addDays(today, -DAYS_BACK.max);
    let isComplete = true;
    for (let daysAgo = 0; daysAgo <= daysBack; daysAgo++) {
      const day = await fetchDay(link, replies, daysAgo);
      if (day === 'broken') isComplete = false;
      else if (day && day.date >= oldest) yield { type: 'day', day };
    }

    // Some rings never answer for sleep, which must not cost them their steps.
    const nights = (fragments && (await ifPossible(fetchNights(link, fragments, today)))) ?? [];
    // If midnight has passed meanwhile, there is no telling which day the ring counted back from.
    if (localDate(now()) === today)
      yield* nights.map((night): Report => ({ type: 'night', night }));

    if (!isComplete) throw new BluetoothError('disconnected');
    yield { type: 'remember', memory: { stepsFetchedAt: start.at } };
    yield { type: 'caughtUp' };
  },
};
