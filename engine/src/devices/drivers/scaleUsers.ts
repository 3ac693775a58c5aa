import type { Profile } from '@abt/core';
import { decodeCounter, u16Bytes, u32Bytes } from '../decoders';
import { gattAttribute } from '../gatt';
import type { Link } from '../link';
import { BluetoothError } from '../port';
import { ifPossible } from './common';
import { DeviceRefusal, type DriverSession, type Report } from './driver';

// The User Data service, 0x181C. Beurer and Sanitas scales send nothing until a user consents.

export const USER_CONTROL = gattAttribute(0x181c, 0x2a9f);
const CHANGE_COUNT = gattAttribute(0x181c, 0x2a99);
const BIRTH_DATE = gattAttribute(0x181c, 0x2a85);
const SEX = gattAttribute(0x181c, 0x2a8c);
const HEIGHT = gattAttribute(0x181c, 0x2a8e);

/** Tells the scale that the next person on it is the new user. Each model has one of these. */
const LEARN_WEIGHT = [
  gattAttribute(0xffff, 0x0006),
  gattAttribute(0xffff, 0xfff4),
  gattAttribute(0xfff0, 0xfff4),
];

export const SCALE_CONSENT_LIMITS = { slot: { min: 0, max: 254 }, code: { min: 0, max: 9999 } };

const OPCODE = { register: 0x01, consent: 0x02, response: 0x20 };
const SUCCESS = 0x01;
const REPLY_WITHIN_MS = 30_000;

export const isBeurerScale = (name: string) => /beurer|sanitas|^S?BF ?\d/i.test(name);

/** The scale works composition out from these, and takes them only once the count has gone up. */
async function writeProfile(link: Link, { birthDate, sex, heightCm }: Profile) {
  const [year = 0, month = 0, day = 0] = birthDate.split('-').map(Number);
  const values = [
    [BIRTH_DATE, [...u16Bytes(year), month, day]],
    [SEX, [sex === 'male' ? 0 : 1]],
    [HEIGHT, u16Bytes(Math.round(heightCm))],
  ] as const;
  for (const [attribute, bytes] of values) {
    if (link.has(attribute)) await link.write(attribute, bytes);
  }
  if (!link.has(CHANGE_COUNT)) return;
  const count = decodeCounter(await link.read(CHANGE_COUNT)) ?? 0;
  await link.write(CHANGE_COUNT, u32Bytes(count + 1));
}

/** Registers a user unless there is one, and consents in their name. */
export async function* signInToScale(
  link: Link,
  session: DriverSession,
): AsyncGenerator<Report, void> {
  const replies = link.subscribe(USER_CONTROL);
  if (link.has(CHANGE_COUNT)) link.subscribe(CHANGE_COUNT);

  async function ask(opcode: number, parameters: number[], refusal: DeviceRefusal['reason']) {
    await link.write(USER_CONTROL, [opcode, ...parameters]);
    const reply = await replies.next(
      REPLY_WITHIN_MS,
      (bytes) => bytes[0] === OPCODE.response && bytes[1] === opcode,
    );
    if (!reply) throw new BluetoothError('disconnected');
    const [, , result, value = 0] = reply.bytes;
    if (result !== SUCCESS) throw new DeviceRefusal(refusal);
    return value;
  }

  let { consent } = session;
  if (!consent) {
    const code = session.randomNumber() % (SCALE_CONSENT_LIMITS.code.max + 1);
    consent = { slot: await ask(OPCODE.register, u16Bytes(code), 'noFreeSlot'), code };
    yield { type: 'registered', consent };
  }
  await ask(OPCODE.consent, [consent.slot, ...u16Bytes(consent.code)], 'consentRefused');
}

/** Brings the consenting user's profile up to date, and has a new user's weight learned. */
export async function introduceUser(link: Link, { name, profile, consent }: DriverSession) {
  if (profile) await ifPossible(writeProfile(link, profile));
  const trigger = LEARN_WEIGHT.find(link.has);
  if (!consent && trigger && isBeurerScale(name)) await link.write(trigger, [0]);
}
