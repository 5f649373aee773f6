// The XLS, read back with the library that wrote it. readBack.js does the same with another reader.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { read, utils } from 'xlsx';
import { SPREADSHEET_CASES } from './spreadsheetCases.js';
import { classWith } from './support.js';

const sheetsOf = ({ bytes }, options) =>
  Object.values(read(bytes).Sheets).map((sheet) =>
    utils.sheet_to_json(sheet, { header: 1, defval: null, ...options }),
  );

for (const { about, group, results } of SPREADSHEET_CASES) {
  test(about, async () => assert.deepEqual(sheetsOf(await group.xls())[0], results));
}

test('the second sheet has each assessment and the rule', async () => {
  const file = await SPREADSHEET_CASES[0].group.xls();
  assert.equal(file.name, '7º A_B-1º trimestre-20260520.xls');
  const [, plan] = sheetsOf(file);
  const [shownResults, shownPlan] = sheetsOf(file, { raw: false });
  assert.deepEqual(shownResults[1], ['Alice', '7.0', '7.25', 'Dispensado', '50.0']);
  assert.deepEqual(shownPlan[1], ['=1+1', '02/03/2026', 'Prova', '0.5']);
  assert.deepEqual(
    plan.slice(1, 4).map((row) => row[3]),
    [0.5, 2, 1],
  );
  const facts = Object.fromEntries(plan);
  assert.equal(facts['Resultado do período'], 'Média ponderada');
  assert.equal(facts['Média para aprovação'], 6);
  assert.equal(facts['Falta justificada'], 'Conta como falta');
});

test('a text from the school system that is too long for a cell goes on in the second sheet', async () => {
  const text = `a${'😀'.repeat(4500)}`;
  const group = classWith({ rule: { form: 'descriptive' }, assessments: [{ grades: [text] }] });
  const [results, plan] = sheetsOf(await group.xls());
  const rests = Object.fromEntries(plan);
  const whole = (cell) => cell.replace(/\[…\d+\]$/, (mark) => whole(rests[mark]));
  assert.equal(whole(results[1][1]), text);
});
