// The published contracts are the ones that the code keeps.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { z } from 'zod';
import { referenceOf, sampleWorld } from '../../dev/sample/index.js';
import { phoneContract } from '../../server/tools/openapi/phone.js';
import { schoolSystemContract } from '../../server/tools/openapi/schoolSystem.js';

const published = (file) => readFile(new URL(`../../docs/openapi/${file}`, import.meta.url), 'utf8');

for (const [file, contract] of [
  ['phone.json', phoneContract],
  ['school-system.json', schoolSystemContract],
]) {
  test(`docs/openapi/${file} is current`, async () => {
    assert.deepEqual(
      JSON.parse(await published(file)),
      contract(),
      'It is out of date: run `npm run openapi`.',
    );
  });
}

test('the published schemas accept the sample data, and refuse a wrong mark', async () => {
  const text = (await published('school-system.json')).replaceAll('#/components/schemas/', '#/$defs/');
  const $defs = JSON.parse(text).components.schemas;
  const accepts = (name, value) => z.fromJSONSchema({ ...$defs[name], $defs }).safeParse(value).success;
  const world = sampleWorld('2027-04-20');
  const writes = world.records.map((record) => ({ ...record, teacherId: 't1', expectedVersion: 0 }));
  const wrong = { ...writes[0], data: { ...writes[0].data, marks: { s1: 'late' } } };

  assert.equal(accepts('Reference', referenceOf(world, 't1')), true);
  assert.equal(accepts('WritesRequest', { writes }), true);
  assert.equal(accepts('WritesRequest', { writes: [wrong] }), false);
});
