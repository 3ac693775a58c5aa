import { ALL_TIME, isInFuture, recordSchemas } from '@abt/core';
import { packets } from '@abt/engine';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPhoneAmongDevices } from './support';

const seed = 20270310;
const byte = fc.integer({ min: 0, max: 255 });

/** Noise, or a good packet with a few bytes changed, which gets much further into a decoder. */
const damaged = (packet) =>
  fc.oneof(
    fc.array(byte, { maxLength: 40, size: 'max' }),
    fc
      .array(fc.tuple(fc.nat(packet.length - 1), byte), { minLength: 1, maxLength: 3 })
      .map((changes) => Object.assign([...packet], Object.fromEntries(changes))),
  );

test('no bytes make a decoder throw', () => {
  const decoders = [
    packets.decodePressure,
    packets.decodeBatteryPct,
    packets.decodeClock,
    packets.decodeCounter,
    packets.decodeColmiBattery,
    (bytes) =>
      packets.weighingOf(
        [packets.decodeWeightFrame(bytes), packets.decodeCompositionFrame(bytes)].filter(Boolean),
      ),
    (bytes) => packets.decodeMiScale('v1', 'history', bytes),
    (bytes) => packets.decodeMiScale('v2', 'live', bytes),
    (bytes) => packets.decodeColmiSteps([bytes, packets.colmiCommand(0x43, ...bytes.slice(0, 14))]),
    (bytes) => packets.decodeColmiNights(bytes, '2027-03-10'),
    (bytes) => packets.createColmiBulkJoiner(0x27)(Uint8Array.of(0xbc, ...bytes)),
  ];
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 60, size: 'max' }), (bytes) => {
      for (const decode of decoders) decode(bytes);
    }),
    { seed, numRuns: 2000 },
  );
});

/** Puts damaged copies of every packet that a device sends in front of the packet itself. */
function garble(phone, device, copies, mend = (bytes) => bytes) {
  let round = 0;
  const accept = (central) =>
    device.accept({
      ...central,
      async notify(attribute, bytes) {
        for (const copy of fc.sample(damaged(bytes), { seed: seed + round++, numRuns: copies })) {
          void central.notify(attribute, mend(copy));
        }
        return central.notify(attribute, bytes);
      },
    });
  return phone.bluetooth.add({ ...device, accept });
}

test('no bytes get an impossible value stored, or held for storing later', async () => {
  const phone = await createPhoneAmongDevices();
  const { engine } = phone;
  phone.cuff.measure({ systolic: 130, diastolic: 85 });
  phone.ring.walk(5000);
  await phone.pair(garble(phone, phone.cuff, 250));
  await phone.pair(
    garble(phone, phone.ring, 20, (bytes) => packets.colmiCommand(...bytes.slice(0, 15))),
  );
  for (const scale of [phone.scale, phone.miScaleV1, phone.miScaleV2]) {
    await phone.pair(garble(phone, scale, 60));
    scale.weigh({ weightKg: 80 });
  }
  await phone.settle(60_000);

  const held = (await engine.devices.held()).map(({ record }) => record);
  const readings = [...(await phone.readings()), ...(await phone.weights()), ...held];
  expect(readings.length).toBeGreaterThan(100);
  for (const reading of readings) {
    recordSchemas['systolic' in reading ? 'pressureReading' : 'bodyMeasurement'].parse(reading);
    expect(isInFuture(reading.takenAt, phone.clock.now())).toBe(false);
    expect(reading.takenAt).toBeGreaterThan(Date.UTC(2025, 0));
  }
  for (const { counted } of await engine.activity.daysWithin(ALL_TIME)) {
    recordSchemas.activityDay.parse(counted);
    expect(counted.date >= '2027-03-03' && counted.date <= '2027-03-10').toBe(true);
  }
});

test('no composition frame gives a weighing an impossible share', () => {
  const weight = packets.decodeWeightFrame(Uint8Array.of(0x00, 0x80, 0x3e));
  const shares = recordSchemas.bodyMeasurement.pick({
    fatPct: true,
    musclePct: true,
    waterPct: true,
    boneKg: true,
  });
  fc.assert(
    fc.property(damaged(Buffer.from('9803c800581b9001802f00239411', 'hex')), (bytes) => {
      const frame = packets.decodeCompositionFrame(Uint8Array.from(bytes));
      shares.parse(packets.weighingOf(frame ? [weight, frame] : [weight]));
    }),
    { seed, numRuns: 2000 },
  );
});
