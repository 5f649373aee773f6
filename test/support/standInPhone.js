// A signed-in phone on the stand-in server, for tests of what screens read and save.
import { createApiStandIn } from '../../dev/api-stand-in/index.js';
import { readClassroom } from '../../mobile/src/db/reference.js';
import { createPhone } from './phone.js';

/** `classroom` is the world's first class. The phone closes when the test `t` ends. */
export async function standInPhone(t, world) {
  const server = createApiStandIn({ world });
  const phone = await createPhone({ serverUrl: server.url, fetch: server.fetch, inMemory: true });
  t.after(phone.close);
  await phone.signIn();
  const { store } = phone;
  return { server, phone, store, classroom: await readClassroom(store, world.classes[0].id) };
}
