// What a form holds before Save, kept so that a killed app loses no typing. A draft is never sent.

const ONE = 'teacher_id = $teacher AND class_id = $classId AND form = $form AND key = $key';

/** The body as written, or null. */
export async function readDraft(store, { classId, form, key }) {
  const [body = null] = await store.list(`SELECT body AS item FROM drafts WHERE ${ONE}`, {
    classId,
    form,
    key,
  });
  return body;
}

/** `[{ classId, form, key, body, updatedAt }]`, newest first; `classId` and `form` narrow the list. */
export const readDrafts = (store, { classId, form } = {}) =>
  store.list(
    `SELECT json_object('classId', class_id, 'form', form, 'key', key, 'body', json(body),
       'updatedAt', updated_at) AS item
     FROM drafts
     WHERE teacher_id = $teacher AND class_id = coalesce($classId, class_id) AND form = coalesce($form, form)
     ORDER BY updated_at DESC`,
    { classId, form },
  );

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
