// What the timeline makes of deletions.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { timelineOf } from './items.js';

const nothing = { lessons: [], assessments: [], results: [] };

test('a deleted lesson leaves it, unless the deletion was rejected', () => {
  const lessons = [
    { key: '2026-04-16/1', data: null, rejection: null },
    { key: '2026-04-16/2', data: { content: '' }, rejection: { reason: 'period closed', deletion: true } },
  ];
  assert.deepEqual(timelineOf({ ...nothing, lessons }), [{ ...lessons[1], date: '2026-04-16', slot: 2 }]);
});

test('a cleared result that has not been sent counts in the state of its assessment', () => {
  const assessments = [{ key: 'a1', data: { date: '2026-04-16' } }];
  const results = ['a1/s1', 'a10/s1'].map((key) => ({ key, data: null, syncState: 'pending' }));
  assert.deepEqual(timelineOf({ ...nothing, assessments, results })[0].results, [results[0]]);
});
