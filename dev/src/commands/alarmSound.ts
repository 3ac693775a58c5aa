import { writeFileSync } from 'node:fs';

// Writes the alarm: a rising phrase of bells that starts softly and grows louder.

const SAMPLES_PER_SECOND = 16_000;
const PHRASE_HZ = [659.26, 830.61, 987.77, 1318.51, 987.77, 1318.51];
const NOTE_SECONDS = 0.22;
const PHRASE_SECONDS = 2.4;
/** iOS plays its own chime in place of a sound of 30 seconds or more. */
const SECONDS = 12 * PHRASE_SECONDS;
const SWELL_SECONDS = 10;

function bell(hz: number, age: number): number {
  if (age < 0) return 0;
  const partial = (multiple: number) =>
    (Math.sin(2 * Math.PI * hz * multiple * age) * Math.exp(-4 * multiple * age)) / multiple;
  return Math.min(1, age / 0.004) * (partial(1) + partial(2) + partial(4));
}

function levelAt(second: number): number {
  const swell = Math.min(1, 0.3 + (0.7 * second) / SWELL_SECONDS);
  const bells = PHRASE_HZ.map((hz, note) =>
    bell(hz, (second % PHRASE_SECONDS) - note * NOTE_SECONDS),
  );
  return swell * bells.reduce((a, b) => a + b);
}

/** One channel of 16-bit PCM, as loud as it can be. */
function wavOf(levels: number[]): Buffer {
  const wav = Buffer.alloc(44 + 2 * levels.length);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(SAMPLES_PER_SECOND, 24);
  wav.writeUInt32LE(2 * SAMPLES_PER_SECOND, 28);
  wav.writeUInt16LE(2, 32);
  wav.writeUInt16LE(16, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(2 * levels.length, 40);
  const peak = levels.reduce((most, level) => Math.max(most, Math.abs(level)));
  levels.forEach((level, index) =>
    wav.writeInt16LE(Math.round((32_000 * level) / peak), 44 + 2 * index),
  );
  return wav;
}

const levels = Array.from({ length: Math.round(SECONDS * SAMPLES_PER_SECOND) }, (_, index) =>
  levelAt(index / SAMPLES_PER_SECOND),
);
writeFileSync('app/assets/alarm.wav', wavOf(levels));
