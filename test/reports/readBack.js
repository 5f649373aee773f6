// Reads exported files back with xlrd (Debian's python3-xlrd), which shares no code with their writer.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { SPREADSHEET_CASES } from './spreadsheetCases.js';

// Debian's packages are seen only by Debian's own Python.
const PYTHON = '/usr/bin/python3';
const READER = `
import json, sys, xlrd
book = xlrd.open_workbook(file_contents=sys.stdin.buffer.read(), logfile=sys.stderr)
rows = [[None if cell.ctype == xlrd.XL_CELL_EMPTY else cell.value for cell in row] for row in book.sheet_by_index(0).get_rows()]
json.dump({"biff": book.biff_version, "sheets": book.nsheets, "results": rows}, sys.stdout)
`;

for (const { about, group, results } of SPREADSHEET_CASES) {
  const { bytes } = await group.xls();
  const found = JSON.parse(execFileSync(PYTHON, ['-c', READER], { input: bytes }));
  assert.deepEqual(found, { biff: 80, sheets: 2, results });
  console.log(`xlrd agrees: ${about}`);
}
