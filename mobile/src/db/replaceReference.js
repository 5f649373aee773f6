// Replaces all reference data in one transaction. It never deletes an edit, a draft or a conflict copy.
import { resaveRejected } from './edits.js';
import { CLASS, ROLL_AND_PERIODS, rowsOfClass } from './reference.js';

const NOT_ASSIGNED = 'classNotAssigned';
const LISTED = '(SELECT value FROM json_each($ids))';

const SHARED = ['id, position', `value ->> 'id', key`];
const OF_A_CLASS = ['class_id, id', `value ->> 'classId', value ->> 'id'`];
const TABLES = {
  schools: ['schools', ...SHARED],
  components: ['components', ...SHARED],
  rules: ['rules', ...SHARED],
  classes: ['classes', ...SHARED],
  students: ['students', ...OF_A_CLASS],
  periods: ['periods', ...OF_A_CLASS],
  calendarDays: ['calendar_days', 'class_id, date', `value ->> 'classId', value ->> 'date'`],
};

/** Keeps the names of each class that is not among `ids`, and lets its records go together with its cursor. */
async function retireClasses(tx, ids) {
  await tx.run(
    `INSERT OR REPLACE INTO former_classes (teacher_id, id, data)
     SELECT $teacher, id, json_set(${CLASS}, ${ROLL_AND_PERIODS},
       '$.assessments', ${rowsOfClass('entries', `kind = 'assessment' AND data <> 'null'`)})
     FROM classes class WHERE teacher_id = $teacher AND id NOT IN ${LISTED}`,
    { ids },
  );
  await tx.run(`DELETE FROM former_classes WHERE teacher_id = $teacher AND id IN ${LISTED}`, { ids });
  // With no work left to show, only the class's own name stays: a form that is open now may still save.
  await tx.run(
    `UPDATE former_classes SET data = json_set(data, '$.students', json('[]'), '$.assessments', json('[]'))
     WHERE teacher_id = $teacher AND id NOT IN (
       SELECT class_id FROM edits WHERE teacher_id = $teacher
       UNION SELECT class_id FROM drafts WHERE teacher_id = $teacher
       UNION SELECT class_id FROM conflict_copies WHERE teacher_id = $teacher)`,
  );
  for (const table of ['records', 'cursors']) {
    await tx.run(`DELETE FROM ${table} WHERE teacher_id = $teacher AND class_id NOT IN ${LISTED}`, { ids });
  }
}

/** Resolves to the ids of the classes that the phone did not have before. */
export const replaceReference = (store, reference, tag) =>
  store.write(async (tx) => {
    const before = await tx.list('SELECT json_quote(id) AS item FROM classes WHERE teacher_id = $teacher');
    const ids = reference.classes.map(({ id }) => id);
    await retireClasses(tx, ids);

    for (const [entity, [table, columns, values]] of Object.entries(TABLES)) {
      await tx.run(`DELETE FROM ${table} WHERE teacher_id = $teacher`);
      await tx.run(
        `INSERT OR REPLACE INTO ${table} (teacher_id, ${columns}, data)
         SELECT $teacher, ${values}, value FROM json_each($rows)`,
        { rows: reference[entity] },
      );
    }
    await tx.run('UPDATE teachers SET reference_tag = $tag WHERE id = $teacher', { tag });

    // Edits that went out before the phone learnt that their class was gone were rejected for that alone.
    const gained = ids.filter((id) => !before.includes(id));
    await resaveRejected(tx, `rejection ->> 'code' = '${NOT_ASSIGNED}' AND class_id IN ${LISTED}`, {
      ids: gained,
    });

    tx.touch('reference');
    for (const id of [...before, ...ids]) tx.touch('reference', id);
    return gained;
  });
