// Plans an assessment, or changes one.
import { periodById, sameJson, shapeProblem } from '@caderneta/core';
import { useRef, useState } from 'react';
import { StorageNotice } from '../data/DraftNotices.jsx';
import { useDraft } from '../data/useDraft.js';
import { useLeave } from '../data/useLeave.js';
import { goesAgain } from '../db/records.js';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { RejectionNotice } from '../outbox/RejectionNotice.jsx';
import { SkillsField } from '../skills/SkillsField.jsx';
import { Button } from '../ui/Button.jsx';
import { layout } from '../ui/layout.js';
import { Footer, Page } from '../ui/Screen.jsx';
import { useToast } from '../ui/Toast.jsx';
import { AssessmentFacts } from './AssessmentFacts.jsx';
import { AssessmentFields } from './AssessmentFields.jsx';
import { editOf, formProblems, lockOf } from './assessmentForm.js';
import { DeleteDialog } from './DeleteDialog.jsx';
import { DraftStatus } from './DraftStatus.jsx';
import { FormNotices } from './FormNotices.jsx';
import { useGradesSave } from './useGradesSave.js';
import { useLeaveDeleted } from './useLeaveDeleted.js';

/** `entry` is the assessment as it stands now, or null for a new one. */
export function AssessmentEditor({ classroom, opening, entry }) {
  const texts = useTexts();
  const { t } = texts;
  const toast = useToast();
  const leave = useLeave();
  const leaveDeleted = useLeaveDeleted(classroom.id, opening.saved.id);
  const page = useRef(null);
  const draft = useDraft(opening.name, opening.saved, opening.restored);
  const saveGrades = useGradesSave(classroom, draft);
  const [tried, setTried] = useState(false);
  const [deleting, setDeleting] = useState(false);

  const { form } = draft;
  const lock = lockOf(classroom, form);
  const problems = formProblems(classroom, form);
  const { periodId, date, instrument } = problems;
  // A choice is judged at once; what she types, only after she has tried to save it.
  const shown = tried ? problems : { periodId, date, instrument };
  const change = (fields) => draft.change((latest) => ({ ...latest, ...fields }));

  function save() {
    setTried(true);
    const edit = editOf(classroom, form);
    const malformed = shapeProblem(edit);
    const unchanged = sameJson(edit.data, form.saved) && !goesAgain(entry);
    if (Object.keys(problems).length > 0) page.current.scrollTo({ y: 0 });
    else if (malformed) toast(problemText(texts, malformed));
    else {
      saveGrades(
        () => ({ edits: unchanged ? [] : [edit], settleConflicts: form.conflictIds }),
        (_, reopened) => {
          const moved = form.periodId !== opening.saved.periodId;
          const period = periodById(classroom, form.periodId).name;
          toast(reopened ?? t(moved ? 'grades.form.moved' : 'grades.form.saved', { period }));
          leave();
        },
      );
    }
  }

  return (
    <>
      <Page ref={page}>
        {entry && <RejectionNotice entries={[entry]} unsaved={draft.status === 'kept' && opening.name} />}
        <FormNotices lock={lock} draft={draft} outdated={opening.outdated} />
        {lock ? (
          <AssessmentFacts classroom={classroom} form={form} />
        ) : (
          <AssessmentFields classroom={classroom} form={form} problems={shown} onChange={change} />
        )}
        <SkillsField
          classroom={classroom}
          codes={form.skills}
          readOnly={Boolean(lock)}
          onChange={(skills) => change({ skills })}
        />
        {entry?.data && !lock && (
          <Button
            look="outline"
            color="bad"
            icon="delete-outline"
            label={t('grades.delete')}
            onPress={() => setDeleting(true)}
          />
        )}
      </Page>
      {!lock && (
        <Footer>
          <StorageNotice draft={draft} />
          <DraftStatus draft={draft} />
          <Button pinned label={t('common.save')} onPress={save} style={layout.grow} />
        </Footer>
      )}
      {deleting && entry?.data && (
        <DeleteDialog
          classroom={classroom}
          entry={{ ...entry, basedOn: form.basedOn }}
          conflictIds={form.conflictIds}
          onDeleted={leaveDeleted}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}
