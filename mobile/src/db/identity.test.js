import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nthChangeId } from './identity.js';

test("a save's change ids are distinct uuids, also where the count wraps round", () => {
  const start = '66d6f229-2696-443d-8761-c01b';
  assert.deepEqual(
    [0, 1, 2, 19].map((place) => nthChangeId(`${start}fffffffe`, place)),
    ['fffffffe', 'ffffffff', '00000000', '00000011'].map((ending) => start + ending),
  );
});
