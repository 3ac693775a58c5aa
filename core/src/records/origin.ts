import { z } from 'zod';
import { instantSchema, offsetMinSchema, type Instant, type Moment } from '../time/moment';
import { idSchema } from './id';

/** From the most trusted to the least. */
export const SOURCES = ['device', 'manual', 'healthStore', 'file'] as const;
export type Source = (typeof SOURCES)[number];

/** Lower is more trusted. */
export const sourceRank = (source: Source): number => SOURCES.indexOf(source);

/** Records of two sources that lie this close together are one measurement. */
export const DUPLICATE_WINDOW_MS = 60_000;

export const originShape = {
  id: idSchema,
  source: z.enum(SOURCES),
  deviceId: idSchema.nullable(),
};

/** Once the user has corrected a record, its source no longer overwrites it. */
export const correctableShape = { ...originShape, edited: z.boolean() };

/** What a person types of a record. */
export type Entry<Fields> = Omit<Fields, keyof typeof correctableShape>;

export const NOTE_MAX_LENGTH = 500;

/** What a weight and a pressure reading share. */
export const readingShape = {
  ...correctableShape,
  takenAt: instantSchema,
  offsetMin: offsetMinSchema,
  note: z.string().max(NOTE_MAX_LENGTH).nullable(),
};

export const takenMoment = (reading: { takenAt: Instant; offsetMin: number }): Moment => ({
  at: reading.takenAt,
  offsetMin: reading.offsetMin,
});
