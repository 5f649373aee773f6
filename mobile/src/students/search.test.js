// Names as teachers type them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { directoryOf, findStudents } from './search.js';

const NAMES = [
  'Mariana Weber',
  'Luísa Ana Müller',
  'Ana Conceição',
  'João Pedro D’Ávila',
  'Ivan Alves-Prates',
];
const directory = directoryOf([
  ...NAMES.map((name) => ({ name })),
  { name: 'Rodrigo Kuhn', socialName: 'Sofia Kuhn' },
]);
const found = (query) => findStudents(directory, query).map(({ name }) => name);

test('accents, case, stray spaces, apostrophes and the order of words do not matter', () => {
  for (const query of [
    'joao',
    '  JOÃO   pedro ',
    'pedro joa\u0303o',
    'davila',
    "d'avila",
    'd avila',
    'João P.',
  ]) {
    assert.deepEqual(found(query), ['João Pedro D’Ávila'], query);
  }
  assert.deepEqual(found('muller'), ['Luísa Ana Müller']);
  assert.deepEqual(found('alves prates'), ['Ivan Alves-Prates']);
});

test('a first name comes before a later one, and that before the middle of a word', () => {
  assert.deepEqual(found('ana'), ['Ana Conceição', 'Luísa Ana Müller', 'Mariana Weber']);
});

test('a blank finds nobody, and no sign is a wildcard', () => {
  for (const query of ['', '   ', '%', '_', '.*', '(', "'"]) assert.deepEqual(found(query), [], query);
});

test('a civil name is neither found nor carried by what is found', () => {
  assert.deepEqual([found('rodrigo'), found('rod kuhn'), found('sofia')], [[], [], ['Sofia Kuhn']]);
  assert.doesNotMatch(JSON.stringify(directory), /rodrigo/i);
});
