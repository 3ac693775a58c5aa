import type { Moment } from '@abt/core';
import type { Report } from '../drivers/driver';

export type TransferEvent = Report | { type: 'connected' };
export type RecordReport = Extract<Report, { type: 'record' }>;

/** The `id` is assigned on arrival, so that a retried commit and a warning use the same one. */
export type IdentifiedRecord = RecordReport & { id: string };

export interface QueuedEvent {
  event: Exclude<TransferEvent, RecordReport> | IdentifiedRecord;
  arrived: Moment;
}
