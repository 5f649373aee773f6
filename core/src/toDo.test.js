// When a period is due, and when unsent work is late.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isPeriodDue, isSendingLate } from './toDo.js';

test('a period is due from a week before its end until it is closed', () => {
  const period = { startDate: '2026-03-01', endDate: '2026-05-30', closed: false };
  assert.deepEqual(
    ['2026-05-22', '2026-05-23', '2026-05-30', '2027-01-10'].map((today) => isPeriodDue(period, today)),
    [false, true, true, true],
  );
  assert.equal(isPeriodDue({ ...period, closed: true }, '2026-05-30'), false);
  assert.equal(isPeriodDue({ ...period, startDate: '2026-05-28' }, '2026-05-27'), false);
});

test('work saved on Monday night is late from Friday', () => {
  const monday = new Date(2026, 4, 18, 22, 30).toISOString();
  assert.deepEqual(
    ['2026-05-21', '2026-05-22'].map((today) => isSendingLate(monday, today)),
    [false, true],
  );
});
