import { captureSchema, replayCapture } from '@abt/dev/src/commands/replayCapture';
import { packets } from '@abt/engine';
import { describe, expect, test } from 'vitest';

const hexOf = (bytes) => Buffer.from(bytes).toString('hex');
const replay = (family, characteristic, hex, context = {}) =>
  replayCapture(captureSchema.parse({ family, characteristic, hex: [hex].flat(), context }));

// Each title names the device and the GitHub project that published the packet.
describe('packets captured from devices', () => {
  test('A&D UA-651BLE, a reading and a failed one (HEADS-project/ThingML-BLE)', () => {
    const hex = ['167d0050006600e10701100c273640000000', '16ff07ff07ff07e107011000391cff070000'];
    expect(replay('bloodPressure', '2a35', hex)).toMatchObject([
      { systolic: 125, diastolic: 80, pulse: 64, takenAt: '2017-01-16T12:39:54', userId: null },
    ]);
  });

  test('Beurer BM85, with its swapped bytes (derdilla/blood-pressure-monitor-fl)', () => {
    expect(replay('bloodPressure', '2a35', '56760050000000ea07080b141b00003c000004')).toMatchObject(
      [{ systolic: 118, diastolic: 80, pulse: 60, userId: 0, irregularPulse: true }],
    );
  });

  test('Beurer BF720 (KristianP26/ble-scale-sync)', () => {
    const [weighing] = replay('weightScale', '2a9d', '0e783eea07050c12353601ee002607');
    expect(weighing).toMatchObject({ weightKg: expect.closeTo(79.96), userId: 1 });
    expect(
      replay('bodyComposition', '2a9c', '9803c200df1a9701cc2fca21a811', weighing),
    ).toMatchObject([
      {
        fatPct: expect.closeTo(19.4),
        musclePct: expect.closeTo(40.7),
        waterPct: expect.closeTo(54.09),
        boneKg: expect.closeTo(3.27),
      },
    ]);
  });

  test('Xiaomi Mi v1, two history records in one packet (oliexdev/openScale)', () => {
    const hex = ['010200ffff0001', '623c37e9070c03072005620037e9070c0407262d'];
    expect(replay('miScaleV1', '2a2f', hex)).toMatchObject([
      { weightKg: 70.7 },
      { weightKg: 70.4 },
    ]);
  });

  test('Xiaomi Mi v2, settling, settled and vacated (lolouk44/xiaomi_mi_scale)', () => {
    const hex = [
      '0204e3070a1e163b0d00005230',
      '0224e3070a1e163b2cfdff3e30',
      '02a4e3070a1e17000bfdff3e30',
    ];
    expect(replay('miScaleV2', '2a9c', hex)).toMatchObject([
      { takenAt: '2019-10-30T22:59:44', weightKg: 61.75 },
    ]);
  });

  describe('Colmi ring (SneakyZippy/Colmi_Rxx_flutter_companion)', () => {
    const day = [
      '43f00401000000000000000000000038',
      '43251215180004630025001400000047',
      '432512151c0104b30173005a00000031',
      '43251215200204e2019200640000008e',
      '432512152403040b0c44037f02000099',
    ];
    const night = 'bc272100b01c01001e58009501021a031c0213031802180412022603250407050c022d03160211';
    const nightsIn = (hex) => replay('colmiSleep', 'de5bf729', hex, { ringDate: '2025-12-15' });

    test('a day, and none if a slot is missing or fails its checksum', () => {
      expect(replay('colmiSteps', '', day)).toMatchObject([{ date: '2025-12-15', steps: 1134 }]);
      expect(replay('colmiSteps', '', day.toSpliced(2, 1))).toEqual([]);
      expect(replay('colmiSteps', '', day.with(2, day[2].replace('73', '74')))).toEqual([]);
    });

    test('a day that is sent anew takes no slot from the attempt before', () => {
      const earlier = hexOf(packets.colmiCommand(0x43, 0x25, 0x12, 0x15, 36, 3, 4, 0, 0, 9));
      expect(replay('colmiSteps', '', [day[0], earlier, ...day])).toMatchObject([{ steps: 1134 }]);
    });

    test('a night after a message that broke off', () => {
      expect(nightsIn(['bc3e11007c600102', night.slice(0, 20), night])).toHaveLength(1);
    });

    test.each([
      ['ends at minute 2,000', '01065800d0070210'],
      ['has no length', '010400000000'],
      ['is cut off', '011e5800'],
    ])('a night beside one that %s', (_, other) => {
      const payload = [...Buffer.from(`02${night.slice(14)}${other}`, 'hex')];
      expect(nightsIn(hexOf(packets.colmiBulkMessage(0x27, payload)))).toEqual(nightsIn(night));
    });

    test('a night in fragments, and none if it fails its checksum', () => {
      expect(nightsIn(night.match(/.{1,8}/g))).toEqual([
        {
          start: '2025-12-15T01:28:00',
          end: '2025-12-15T06:45:00',
          deepMin: 111,
          lightMin: 194,
          remMin: 25,
          awakeMin: 12,
        },
      ]);
      expect(nightsIn(night.replace('5800', '5900'))).toEqual([]);
    });
  });
});

describe('packets built from the specifications', () => {
  test('kPa become mmHg', () => {
    expect(replay('bloodPressure', '2a35', '01 A0:F0 6B:F0 00:00')).toMatchObject([
      { systolic: 120, diastolic: 80, pulse: null },
    ]);
  });

  test.each(['fe07', 'ff07', '0008', '0108', '0208'])('%s is no value', (word) => {
    expect(replay('bloodPressure', '2a35', `04${word}500000003c00`)).toEqual([]);
    expect(replay('bloodPressure', '2a35', `04780050000000${word}`)).toMatchObject([
      { pulse: null },
    ]);
  });

  test('30 February is no time', () => {
    expect(replay('weightScale', '2a9d', '02803eeb07021e080000')).toMatchObject([
      { weightKg: 80, takenAt: null },
    ]);
  });

  test('pounds become kilograms', () => {
    expect(replay('weightScale', '2a9d', '01204e')[0].weightKg).toBeCloseTo(90.718, 3);
  });

  test('a composition split over two indications is one weighing', () => {
    expect(replay('bodyComposition', '2a9c', ['2010c800802f', '0015c8006022803e'])).toMatchObject([
      { weightKg: 80, fatPct: 20, musclePct: expect.closeTo(76), waterPct: expect.closeTo(55) },
    ]);
  });

  test('a PineTime counts in 32 bits', () => {
    expect(replay('infiniTimeSteps', '00030001', '70110100')).toEqual([{ steps: 70_000 }]);
  });
});
