import {
  BODY_LIMITS,
  clusters,
  DAY_MS,
  isInLimits,
  joinBodyFat,
  localDate,
  takenMoment,
  type Span,
} from '@abt/core';
import { findRecords } from '../../store/records';
import type { Transaction } from '../../writes/commit';
import { restate } from '../../writes/restate';
import { markSkippedFat, samplesWithin } from '../ledger';
import { dateIn, type Run } from '../run';
import { includes, readingOf, widened, withdrawnIdsOf, type SampleChange } from './origin';

const NOT_IN_STORES = { musclePct: null, boneKg: null, waterPct: null };

async function rebuildWithin(
  tx: Transaction,
  run: Run,
  scope: Span,
  formerFats: SampleChange<'bodyFat'>['outdated'],
) {
  const weights = (await samplesWithin(tx.db, 'weight', widened(scope, 2)))
    .filter(({ weightKg }) => isInLimits(weightKg, BODY_LIMITS.weightKg))
    .map((sample) => ({ ...readingOf(run, sample), weightKg: sample.weightKg }));
  const fats = (await samplesWithin(tx.db, 'bodyFat', widened(scope, 2)))
    .filter(({ fatPct }) => isInLimits(fatPct, BODY_LIMITS.fatPct))
    .map((sample) => ({ ...readingOf(run, sample), ...sample }));
  const { fatOf, withoutWeight } = joinBodyFat(weights, fats);

  // A restored record may hold body fat that this phone has not read, or may not read.
  const datesWithFat = new Set(
    [...fats, ...formerFats].map((fat) => dateIn(run, fat.start, fat.startOffsetMin)),
  );
  const inScope = weights.filter(({ takenAt }) => includes(scope, takenAt));
  const unknownFat = inScope.filter((weight) => !datesWithFat.has(localDate(takenMoment(weight))));
  const stored = await findRecords(
    tx,
    'bodyMeasurement',
    unknownFat.map(({ id }) => id),
  );
  const storedFat = new Map(stored.map(({ id, fatPct }) => [id, fatPct]));

  const drafts = inScope.map((weight) => ({
    ...weight,
    ...NOT_IN_STORES,
    fatPct: fatOf(weight)?.fatPct ?? storedFat.get(weight.id) ?? null,
  }));
  await restate(tx, 'bodyMeasurement', { drafts, withdrawnIds: [] });
  await markSkippedFat(
    tx,
    scope,
    withoutWeight.map(({ id }) => id),
  );
}

const scopesOf = ({ outdated, fresh }: SampleChange<'weight' | 'bodyFat'>) =>
  clusters([...outdated, ...fresh], 30 * DAY_MS).map((touched) => widened(touched, 2));

export async function rebuildWeights(tx: Transaction, run: Run, change: SampleChange<'weight'>) {
  await restate(tx, 'bodyMeasurement', { drafts: [], withdrawnIds: withdrawnIdsOf(change) });
  for (const scope of scopesOf(change)) await rebuildWithin(tx, run, scope, []);
}

export async function rebuildBodyFat(tx: Transaction, run: Run, change: SampleChange<'bodyFat'>) {
  for (const scope of scopesOf(change)) await rebuildWithin(tx, run, scope, change.outdated);
}
