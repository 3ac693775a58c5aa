import { stampSchema } from '@abt/core';
import { expect, test } from 'vitest';
import { createUndoableStamp, getStampAboveUndo } from './undoableStamp';

const EARLIER_WRITER = { now: Date.UTC(2027, 2, 10), writerId: 'aaaaaaaa' };
const LATER_WRITER = { now: Date.UTC(2027, 2, 11), writerId: 'bbbbbbbb' };

const undoStamp = createUndoableStamp(EARLIER_WRITER, createUndoableStamp(EARLIER_WRITER));
const stampAboveUndo = getStampAboveUndo(createUndoableStamp(LATER_WRITER), undoStamp);

test('a stamp above an undo differs from its writer’s own next stamp', () => {
  expect(stampAboveUndo).not.toEqual(createUndoableStamp(LATER_WRITER, undoStamp));
});

test('a stamp above an undo is valid for the server', () => {
  expect(stampSchema.safeParse(stampAboveUndo).success).toBe(true);
});
