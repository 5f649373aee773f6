// Concepts that are too long for a phone's table.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shortConcept } from './concepts.js';

const shortened = (...concepts) => concepts.map((each) => shortConcept({ form: 'concept', concepts }, each));

test('phrases go by their initials, no two alike, and short concepts stay whole', () => {
  assert.deepEqual(shortened('Construção Satisfatória da Aprendizagem', 'Construção Parcial'), ['CSA', 'CP']);
  assert.deepEqual(shortened('Ótimo', 'Satisfatório', 'Suficiente', 'Insuficiente'), ['Ó', 'S2', 'S3', 'I']);
  assert.deepEqual(shortened('Muito bom', 'Bom', 'Regular'), ['Muito bom', 'Bom', 'Regular']);
});
