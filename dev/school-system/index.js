// A stand-in for the network's school system, reached over HTTP. dev/README.md lists its controls.
import { once } from 'node:events';
import express from 'express';
import { contractRouter } from './calls.js';
import { createFaults } from './faults.js';
import { NO_JOURNAL, openJournal } from './journal.js';
import { officeControls } from './office.js';
import { pageRouter } from './page/router.js';
import { createSchool } from './school.js';

/** With `file`, `world` is used only the first time; later starts carry on from the file. */
export async function startSchoolSystem({ world, key = 'stand-in-key', port = 0, file }) {
  const school = createSchool(world, file ? openJournal(file) : NO_JOURNAL);
  const faults = createFaults();
  const office = officeControls(school);
  const calls = [];

  const app = express()
    .disable('etag')
    .use(contractRouter({ school, faults, key, calls }), pageRouter({ school, faults, office }));
  // Loopback only: the page asks for no password.
  const server = app.listen(port, '127.0.0.1');
  // On a busy machine, closing an idle connection races with its reuse and looks like an outage.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    key,
    id: school.id,
    calls,
    applied: school.applied,
    world: school.world,
    record: school.ledger.find,
    records: school.ledger.all,
    ...faults.controls,
    ...office,
    setPageSize: (size) => void (school.pageSize = size),

    calm() {
      faults.end();
      school.refusals.clear();
    },

    async close() {
      const closed = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      await closed;
    },
  };
}
