// What a form holds before Save, kept so that a killed app loses no typing. A draft is never sent.

const ONE = 'teacher_id = $teacher AND class_id = $classId AND form = $form AND key = $key';

const OF_CLASS = `
  SELECT json_object('classId', class_id, 'form', form, 'key', key, 'body', json(body),
    'updatedAt', updated_at) AS item
  FROM drafts WHERE teacher_id = $teacher AND class_id = $classId ORDER BY updated_at DESC`;

/** A class's `[{ classId, form, key, body, updatedAt }]`, newest first; `form` narrows the list. */
export async function readDrafts(store, { classId, form }) {
  const drafts = await store.recall('drafts', classId, (db) => db.list(OF_CLASS, { classId }));
  return drafts.filter((draft) => !form || draft.form === form);
}

/** The body as written, or null. */
export const readDraft = async (store, name) =>
  (await readDrafts(store, name)).find(({ key }) => key === name.key)?.body ?? null;

export const writeDraft = (store, { classId, form, key }, body) =>
  store.write(async (tx) => {
    await tx.run(
      `INSERT OR REPLACE INTO drafts (teacher_id, class_id, form, key, updated_at, body)
       VALUES ($teacher, $classId, $form, $key, $at, $body)`,
      { classId, form, key, at: tx.at, body: JSON.stringify(body) },
    );
    tx.touch('drafts', classId);
  });

export async function deleteDrafts(tx, refs) {
  for (const { classId, form, key } of refs) {
    if (await tx.run(`DELETE FROM drafts WHERE ${ONE}`, { classId, form, key })) tx.touch('drafts', classId);
  }
}

export const dropDraft = (store, ref) => store.write((tx) => deleteDrafts(tx, [ref]));
