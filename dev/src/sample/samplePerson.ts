import { chunked, datesIn, lastDays } from '@abt/core';
import type { Engine } from '@abt/engine';
import { randomLcg } from 'd3-random';
import { loadSampleHabits } from './sampleHabits';
import { sampleMeasurements } from './sampleMeasurements';

const PERSON = {
  sex: 'male',
  birthDate: '1984-04-01',
  heightCm: 182,
  units: 'metric',
  weightKg: null,
} as const;

/** Fills the diary through the engine's own commands. An existing profile is kept. */
export async function loadSamplePerson(
  engine: Engine,
  { days, seed = 1 }: { days: number; seed?: number },
) {
  if (!(await engine.profile.get())) await engine.profile.create(PERSON);
  const range = lastDays(days, engine.time.today());
  const random = randomLcg(seed);
  for (const dates of chunked(datesIn(range), 365)) {
    await engine.ingest(sampleMeasurements(dates, engine.time, random));
  }
  await loadSampleHabits(engine, range, random);
}
