// A signed-in phone on real SQLite, for tests of what a student's pages read and write.
import { studentById } from '@caderneta/core';
import { readClassroom } from '../../mobile/src/db/reference.js';
import { aprilWorld, FRIDAY } from '../browser/support/april.js';
import { standInPhone } from '../support/standInPhone.js';

export async function studentScene(t, options) {
  const { server: api, phone } = await standInPhone(t, aprilWorld(options));
  async function contextOf(studentId) {
    const classroom = await readClassroom(phone.store, 'c1');
    return { classroom, student: studentById(classroom, studentId), today: FRIDAY };
  }
  return { api, phone, contextOf };
}
