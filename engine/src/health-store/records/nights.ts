import { clusters, DAY_MS, deriveId, nightsOf, overlapMs, sorted, type Span } from '@abt/core';
import type { Transaction } from '../../writes/commit';
import { restate } from '../../writes/restate';
import { editReports, reportsWithin, samplesWithin } from '../ledger';
import { momentIn, type Run } from '../run';
import { FROM_STORE, includes, widened, type SampleChange } from './origin';

async function rebuildWithin(tx: Transaction, run: Run, scope: Span) {
  const samples = await samplesWithin(tx.db, 'sleep', widened(scope, 2));
  const nights = nightsOf(
    samples.flatMap(({ stages, writer }) => stages.map((stage) => ({ ...stage, writer }))),
  ).filter(({ start }) => includes(scope, start));

  // A night keeps its id when it grows or the watch takes over, so an edit or deletion sticks.
  const unclaimed = new Set(await reportsWithin(tx.db, 'sleep', scope));
  const idOf = (night: Span) => {
    const [earlier] = sorted(
      [...unclaimed].filter((report) => overlapMs(report, night) > 0),
      (a, b) => overlapMs(b, night) - overlapMs(a, night),
    );
    if (earlier) unclaimed.delete(earlier);
    return earlier?.id ?? deriveId('healthStore', 'sleep', night.start, night.end);
  };

  const byStart = new Map(samples.map((sample) => [sample.start, sample]));
  const byEnd = new Map(samples.map((sample) => [sample.end, sample]));
  const drafts = nights.map((night) => ({
    ...night,
    ...FROM_STORE,
    id: idOf(night),
    edited: false,
    startOffsetMin: momentIn(run, night.start, byStart.get(night.start)?.startOffsetMin).offsetMin,
    endOffsetMin: momentIn(run, night.end, byEnd.get(night.end)?.endOffsetMin).offsetMin,
  }));

  await restate(tx, 'sleepSession', { drafts, withdrawnIds: [...unclaimed].map(({ id }) => id) });
  // Withdrawn nights stay on record: some apps delete a night and then write it anew.
  await editReports(
    tx,
    drafts.map(({ id, start, end }) => ({ type: 'sleep', id, start, end, steps: null })),
    [],
  );
}

export async function rebuildNights(
  tx: Transaction,
  run: Run,
  { outdated, fresh }: SampleChange<'sleep'>,
) {
  for (const touched of clusters([...outdated, ...fresh], 3 * DAY_MS)) {
    await rebuildWithin(tx, run, widened(touched, 1));
  }
}
