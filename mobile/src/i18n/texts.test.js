import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseGrade, PROBLEM_CODES } from '@caderneta/core';
import { LANGUAGES, TEXTS } from './index.js';
import { problemText } from './problemText.js';

const flattened = (texts, path = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[path + key, text]] : flattened(text, `${path}${key}.`),
  );

const pt = new Map(flattened(LANGUAGES.pt));
const en = new Map(flattened(LANGUAGES.en));

const sources = ['../../app/', '../'].flatMap((folder) => {
  const root = new URL(folder, import.meta.url);
  return readdirSync(root, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file) && !file.includes('.test.'))
    .map((file) => [file, readFileSync(new URL(encodeURI(file), root), 'utf8')]);
});

test('both languages have the same texts, with the same blanks to fill', () => {
  assert.deepEqual([...pt.keys()].sort(), [...en.keys()].sort());
  const blanksOf = (text) => [...new Set(text.match(/{{(?!count)\w+}}/g))].sort();
  for (const [key, text] of en) {
    if (!key.startsWith('problems.')) assert.deepEqual(blanksOf(pt.get(key)), blanksOf(text), key);
  }
});

test('every text that the code names exists', () => {
  const named = new RegExp(`['\`]((?:${Object.keys(LANGUAGES.pt).join('|')})\\.[\\w.-]*)(['\`]|\\$)`, 'g');
  const keys = [...pt.keys()];
  const uses = sources.flatMap(([file, source]) =>
    [...source.matchAll(named)].map(([, key, end]) => ({ file, key, end })),
  );
  const exists = ({ key, end }) =>
    end === '$'
      ? keys.some((each) => each.startsWith(key))
      : [key, `${key}_other`, `${key}.0`].some((each) => pt.has(each));
  assert.ok(uses.length > 100);
  assert.deepEqual(
    uses.filter((use) => !exists(use)),
    [],
  );
});

test('every problem that the rules can raise is translated', () => {
  assert.deepEqual(
    PROBLEM_CODES.filter((code) => !pt.has(`problems.${code}`)),
    [],
  );
});

test('a problem words its numbers in the language', () => {
  const rule = { form: 'numeric', min: 0, max: 10, step: 0.5 };
  const { error } = parseGrade(rule, '7,3');
  assert.equal(problemText(TEXTS.pt, error, rule), 'Use passos de 0,5: 7,0 ou 7,5.');
  assert.equal(problemText(TEXTS.en, error, rule), 'Use steps of 0.5: 7.0 or 7.5.');
});

test("the school system's reason stays as it came", () => {
  const reason = "Fale com D'Ávila & <b>$t(common.save)</b> {{x}}";
  assert.equal(problemText(TEXTS.pt, { code: 'refused', reason }), `O sistema escolar respondeu: ${reason}`);
});

test('zero is plural in Portuguese', () => {
  assert.deepEqual(
    [0, 1, 2].map((count) => TEXTS.pt.t('common.students', { count })),
    ['0 alunos', '1 aluno', '2 alunos'],
  );
});

test('dates are day first, and a grade is padded but never rounded', () => {
  const rule = { form: 'numeric', min: 0, max: 10, step: 0.5 };
  const written = ({ format }) => [
    format.date('2027-04-05'),
    format.longDay('2027-04-20'),
    format.grade(rule, 7),
    format.grade(rule, 7.25),
    format.grade(rule, null),
    format.percent(75),
    format.percent(null),
  ];
  assert.deepEqual(written(TEXTS.pt), [
    '05/04/2027',
    'terça-feira, 20 de abril',
    '7,0',
    '7,25',
    '—',
    '75,0%',
    '—',
  ]);
  assert.deepEqual(written(TEXTS.en), ['05/04/2027', 'Tuesday, 20 April', '7.0', '7.25', '—', '75.0%', '—']);
});
