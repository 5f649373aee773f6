// `npm run openapi`: writes both contracts to docs/openapi/ from the schemas in core/.
import { writeFile } from 'node:fs/promises';
import { phoneContract } from './openapi/phone.js';
import { schoolSystemContract } from './openapi/schoolSystem.js';

const write = (name, document) =>
  writeFile(new URL(`../../docs/openapi/${name}`, import.meta.url), JSON.stringify(document));

await write('phone.json', phoneContract());
await write('school-system.json', schoolSystemContract());
