// Save, for a form whose records count towards period results: those that stood on them go back to draft with it.
import { useWrite } from '../data/useWrite.js';
import { useTexts } from '../i18n/useTexts.js';
import { loadReopening } from '../periods/reopening.js';

/** Gives `save(planOf, onSaved)`. `onSaved` gets the plan, and a sentence if period results were reopened. */
export function useGradesSave(classroom, draft) {
  const { t } = useTexts();
  const write = useWrite();
  return (planOf, onSaved) =>
    write(
      (store) => saveReopening(store, classroom, draft, planOf),
      (done) =>
        done &&
        onSaved(done.plan, done.count > 0 ? t('periods.reopenedOnSave', { count: done.count }) : null),
    );
}

async function saveReopening(store, classroom, draft, planOf) {
  const reopen = await loadReopening(store, classroom);
  let done = null;
  const saved = await draft.save((form) => {
    const plan = planOf(form);
    const reopened = reopen(plan.edits);
    done = { plan, count: reopened.length };
    return { ...plan, edits: [...plan.edits, ...reopened] };
  });
  return saved ? done : null;
}
