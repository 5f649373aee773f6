// A signed-in phone on real SQLite, for tests of what a student's pages read and write.
import { studentById } from '@caderneta/core';
import { createApiStandIn } from '../../dev/api-stand-in/index.js';
import { readClassroom } from '../../mobile/src/db/reference.js';
import { aprilWorld, FRIDAY } from '../browser/support/april.js';
import { createPhone } from '../support/phone.js';

export async function studentScene(t, options) {
  const api = createApiStandIn({ world: aprilWorld(options) });
  const phone = await createPhone({ serverUrl: api.url, fetch: api.fetch, inMemory: true });
  t.after(() => phone.close());
  await phone.signIn();
  async function contextOf(studentId) {
    const classroom = await readClassroom(phone.store, 'c1');
    return { classroom, student: studentById(classroom, studentId), today: FRIDAY };
  }
  return { api, phone, contextOf };
}
