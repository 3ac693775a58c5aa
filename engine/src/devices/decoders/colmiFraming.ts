import { sum } from '@abt/core';
import { readFields, u16Bytes } from './fields';

const COMMAND_LENGTH = 16;
const BULK_START = 0xbc;
const BULK_HEADER_LENGTH = 6;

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

/** Takes notifications in turn, and returns the payload that one completes if it is of `type`. */
export function createColmiBulkJoiner(type: number) {
  const joined: number[] = [];
  return (fragment: Uint8Array): Uint8Array | null => {
    if (joined.length === 0 && fragment[0] !== BULK_START) return null;
    joined.push(...fragment);
    const header = readFields(Uint8Array.from(joined.slice(1, BULK_HEADER_LENGTH)), (read) => ({
      type: read.u8(),
      length: read.u16(),
      crc: read.u16(),
    }));
    if (!header || joined.length < BULK_HEADER_LENGTH + header.length) return null;
    const payload = joined.splice(0).slice(BULK_HEADER_LENGTH, BULK_HEADER_LENGTH + header.length);
    const isWanted = header.type === type && header.crc === crc16Modbus(payload);
    return isWanted ? Uint8Array.from(payload) : null;
  };
}
