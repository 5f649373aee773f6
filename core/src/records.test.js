// The order and the dependencies of changes, and the helpers for text.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dependsOn, sameJson, sendRank } from './records.js';
import { byteLength, cleanText, foldText, maxLengthFor, textLength } from './text.js';

const CHANGES = {
  plan: { kind: 'assessment', key: 'a', data: {} },
  lesson: { kind: 'lesson', key: '2026-05-20/1', data: {} },
  grade: { kind: 'result', key: 'a/s1', data: {} },
  clearOther: { kind: 'result', key: 'ab/ss1', data: null },
  submit: { kind: 'periodResult', key: '2026/1/s1', data: {} },
  unplan: { kind: 'assessment', key: 'a', data: null },
};

test('assessments go first, then lessons and results, period results, and deletions of assessments', () => {
  assert.deepEqual(Object.values(CHANGES).map(sendRank), [0, 1, 1, 1, 2, 3]);
});

test('a change depends on its own record, its assessment, its results or its grades, and no more', () => {
  const names = Object.keys(CHANGES);
  const waitsFor = (later) => names.filter((earlier) => dependsOn(CHANGES[later], CHANGES[earlier]));
  assert.deepEqual(Object.fromEntries(names.map((name) => [name, waitsFor(name)])), {
    plan: ['plan', 'unplan'],
    lesson: ['lesson'],
    grade: ['plan', 'grade', 'unplan'],
    clearOther: ['clearOther'],
    submit: ['plan', 'grade', 'submit', 'unplan'],
    unplan: ['plan', 'grade', 'unplan'],
  });
});

test('data equals itself after a trip through JSON, in any order of keys', () => {
  assert.ok(
    sameJson(
      { a: [1, { b: null }], constructor: {}, c: undefined },
      { constructor: {}, a: [1, { b: null }] },
    ),
  );
  const distinct = [
    null,
    {},
    [],
    { a: null },
    { a: 0 },
    { a: '0' },
    [1, 2],
    [2, 1],
    JSON.parse('{"__proto__":{}}'),
  ];
  for (const a of distinct)
    assert.deepEqual(
      distinct.filter((b) => sameJson(a, b)),
      [a],
    );
});

test('search ignores accents and case', () => assert.equal(foldText('CONCEIÇÃO Müller'), 'conceicao muller'));

test('cleaning drops NUL and half an emoji, and nothing else', () => {
  assert.equal(cleanText('a\0b\ud83dc\ude00 😀\ud83d\nç'), 'abc 😀\nç');
});

test('an emoji counts once, and maxLength is reached together with the counter', () => {
  const full = 'a😀'.repeat(1000);
  assert.equal(textLength(full), 2000);
  assert.equal(maxLengthFor(full, 2000), full.length);
  assert.equal(maxLengthFor('abc', 2000), 2000);
  assert.equal(byteLength('aç€😀'), Buffer.byteLength('aç€😀'));
});
