// Deleting an assessment, which is allowed only while it has no results.
import { checkChange } from '@caderneta/core';
import { useRead } from '../data/reads.js';
import { useWrite } from '../data/useWrite.js';
import { saveEdits } from '../db/edits.js';
import { removalOf } from '../db/records.js';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { loadReopening } from '../periods/reopening.js';
import { useToast } from '../ui/Toast.jsx';
import { assessmentDraftName } from './assessmentForm.js';
import { readOpening } from './resultsOpening.js';

/** The props of the Dialog that asks her, or that says why it cannot be done. Null until that is known. */
export function useDeletion({ classroom, entry, conflictIds, onDeleted }) {
  const texts = useTexts();
  const { t } = texts;
  const write = useWrite();
  const toast = useToast();
  const { classId, key } = entry;
  const results = useRead(
    ['results and draft', classId, key],
    { topics: ['result', 'drafts'], classId },
    (store) => readOpening(store, classId, key),
  );
  if (!results) return null;

  const held = { get: () => entry.data, all: () => results.entries.flatMap(({ data }) => data ?? []) };
  const refusal = checkChange({ kind: 'assessment', key, data: null }, { classroom, held });
  if (refusal) return { title: t('grades.deleteRefused'), text: problemText(texts, refusal) };

  async function remove(store) {
    const { edits, discard } = removalOf(entry);
    const reopen = await loadReopening(store, classroom);
    const dropDrafts = [results.name, assessmentDraftName(classId, { assessmentId: key })];
    await saveEdits(store, [...edits, ...reopen(edits)], {
      discard,
      dropDrafts,
      settleConflicts: conflictIds,
    });
  }
  const onPress = () =>
    write(remove, () => {
      toast(t('grades.deleted'));
      onDeleted();
    });
  const text = t('grades.deleteText', { title: entry.data.title });
  return {
    title: t('grades.deleteTitle'),
    text: results.draft ? `${text} ${t('grades.deleteDraft')}` : text,
    actions: [{ look: 'danger', label: t('common.delete'), onPress }],
  };
}
