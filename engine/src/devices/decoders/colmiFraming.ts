import { sum } from '@abt/core';
import { readFields, u16Bytes } from './fields';

const COMMAND_LENGTH = 16;
const BULK_START = 0xbc;

const checksum = (packet: Uint8Array) => sum([...packet.subarray(0, COMMAND_LENGTH - 1)]) & 0xff;

/** Pads a command and ends it with its checksum. */
export function colmiCommand(...bytes: number[]): Uint8Array {
  const packet = new Uint8Array(COMMAND_LENGTH);
  packet.set(bytes);
  packet[COMMAND_LENGTH - 1] = checksum(packet);
  return packet;
}

export const isColmiReply = (command: number, packet: Uint8Array) =>
  packet.length === COMMAND_LENGTH &&
  packet[0] === command &&
  packet[COMMAND_LENGTH - 1] === checksum(packet);

function crc16Modbus(bytes: Iterable<number>): number {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >> 1) ^ 0xa001 : crc >> 1;
  }
  return crc;
}

export const colmiBulkMessage = (type: number, payload: readonly number[]) =>
  Uint8Array.from([
    BULK_START,
    type,
    ...u16Bytes(payload.length),
    ...u16Bytes(crc16Modbus(payload)),
    ...payload,
  ]);

/** Null while bytes are missing. */
const readBulkMessage = (bytes: readonly number[]) =>
  readFields(Uint8Array.from(bytes).subarray(1), (read) => {
    const [type, length, crc] = [read.u8(), read.u16(), read.u16()];
    return { type, crc, payload: read.take(length) };
  });

/**
 * Takes notifications in turn, and returns the payload that one completes if it is of `type`. Any
 * of them may start a message, so that one which broke off does not swallow the next.
 */
export function createColmiBulkJoiner(type: number) {
  let unfinished: number[][] = [];
  return (fragment: Uint8Array): Uint8Array | null => {
    if (fragment[0] === BULK_START) unfinished.push([]);
    const joined = unfinished.map((bytes) => [...bytes, ...fragment]);
    const wanted = joined
      .map(readBulkMessage)
      .find((message) => message?.type === type && message.crc === crc16Modbus(message.payload));
    unfinished = wanted ? [] : joined.filter((bytes) => !readBulkMessage(bytes));
    return wanted?.payload ?? null;
  };
}
