// A signed-in phone over a world, for tests of what Today and To do read.
import { createApiStandIn } from '../../dev/api-stand-in/index.js';
import { createPhone } from '../support/phone.js';

export async function phoneIn(context, world, username = 'ana') {
  const api = createApiStandIn({ world });
  const phone = await createPhone({ serverUrl: api.url, fetch: api.fetch, inMemory: true });
  context.after(phone.close);
  await phone.signIn(username);
  return { api, phone, store: phone.store };
}

/** The queries that `work` runs, as `{ params, plan }`. */
export async function queriesOf(context, { sqlite }, work) {
  const spy = context.mock.method(sqlite, 'execute');
  await work();
  const calls = spy.mock.calls.map((call) => call.arguments);
  spy.mock.restore();
  return calls.map(([sql, params]) => ({
    params,
    plan: sqlite.raw.all(`EXPLAIN QUERY PLAN ${sql}`, params).map(({ detail }) => detail),
  }));
}
