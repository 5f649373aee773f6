// The PDF's pages: text stays text and stays whole. test/browser/reports.spec.js measures them in a print engine.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isCleanText } from '@caderneta/core';
import * as fc from 'fast-check';
import { lessonRecord, periodResultRecord } from '../../dev/sample/index.js';
import { fileName } from '../../mobile/src/reports/fileName.js';
import { sum } from '../../mobile/src/reports/pdf/grid.js';
import { linesOf } from '../../mobile/src/reports/pdf/lines.js';
import { paginate } from '../../mobile/src/reports/pdf/paginate.js';
import { classWith, rowsIn, TODAY } from './support.js';

const squeezed = (text) => text.replace(/\s/g, '');

test('whatever anyone typed is printed as text, and nothing is loaded', () => {
  const typed = '<b>x</b> & y';
  const group = classWith({
    name: typed,
    school: { name: typed },
    component: { name: typed },
    teachers: [{ name: typed }],
    periods: [{ name: typed, startDate: '2026-03-01', endDate: '2026-05-30' }],
    students: [typed],
    assessments: [{ title: typed, instrument: typed, grades: [5] }],
    entries: [
      lessonRecord({ date: TODAY, content: typed }),
      periodResultRecord({ override: 6, overrideNote: typed }),
    ],
  });
  assert.equal(rowsIn(group.pdf('lessons')).at(-1)[2], '&lt;b&gt;x&lt;/b&gt; &amp; y');
  for (const type of ['attendance', 'lessons', 'achievement', 'council']) {
    assert.doesNotMatch(
      group.pdf(type).html,
      /<\/?b>|& y|src=|href=|url\(|@import|@page|undefined|NaN|reports\./,
      type,
    );
  }
});

test('any text is whole, no page overflows, and only a row taller than a page is cut', () => {
  const piece = fc.tuple(
    fc.constantFrom('ação ', 'W', '\n', 'a\r\n', '😀', '👩‍🏫', 'MAIÚSCULAS ', '\t'),
    fc.nat(400),
  );
  const text = fc
    .array(piece, { maxLength: 3 })
    .map((pieces) => pieces.map(([seed, n]) => seed.repeat(n)).join(''));
  const holds = (texts, height) => {
    const section = {
      title: 'T',
      columns: [{ title: 'N', width: 60 }, {}],
      rows: texts.map((each, n) => [n, each]),
    };
    const pages = paginate([section], { width: 718, height, continued: '>' });
    const heightOf = ({ lead, rows }) => lead + sum(rows.map((row) => row.height));
    for (const grids of pages) assert.ok(sum(grids.map(heightOf)) <= height);
    const rows = pages.flat().flatMap((grid) => grid.rows);
    texts.forEach((typed, n) => {
      const parts = rows.filter(({ cells }) => cells[0].lines[0] === String(n));
      const lines = parts.flatMap(({ cells }) => cells[1].lines).filter((line) => line !== '>');
      assert.equal(squeezed(lines.join('')), squeezed(typed));
      assert.ok(lines.every((line) => isCleanText(line) && !line.endsWith('\u200d')));
      if (parts.length > 1) assert.ok(heightOf({ lead: pages[0][0].lead, rows: parts }) > height);
    });
  };
  fc.assert(fc.property(fc.array(text, { maxLength: 6 }), fc.integer({ min: 300, max: 900 }), holds), {
    seed: 4,
    numRuns: 60,
  });
});

test('her line breaks are kept, and a run of empty lines becomes one', () => {
  assert.deepEqual(linesOf('\na\nb\n\n\n\nc\n', { width: 100, fontSize: 10 }), ['a', 'b', '', 'c']);
});

test('a file name is safe on any phone, and still reads as the class', () => {
  assert.equal(fileName(['7º A/B', '1º trimestre'], TODAY, 'xls'), '7º A_B-1º trimestre-20260520.xls');
  assert.equal(fileName(['../a\\b:*?"<>|[]{}^%#\0😀', ' . '], TODAY, 'pdf'), '_a_b_-_-20260520.pdf');
  assert.ok(Buffer.byteLength(fileName(Array(3).fill('ç'.repeat(300)), TODAY, 'pdf')) <= 255);
});
