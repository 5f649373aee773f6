// A form's state, kept in the database at every change until Save turns it into records.
import { sameJson } from '@caderneta/core';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useSession } from '../auth.jsx';
import { dropDraft, writeDraft } from '../db/drafts.js';
import { anySetAside, saveEdits } from '../db/edits.js';
import { useDevice } from '../deviceParts.js';
import { useTexts } from '../i18n/useTexts.js';
import { useToast } from '../ui/Toast.jsx';
import { useLeave } from './useLeave.js';

/**
 * `name` is the draft's `{ classId, form, key }`, `saved` the form as the records have it, and `restored`
 * the body of an earlier draft, if there is one. A form is plain JSON and holds its own `basedOn`.
 * `status` is clean, kept, saving, draftFailed or saveFailed.
 */
export function useDraft(name, saved, restored = null) {
  const { store } = useSession();
  const { crashes } = useDevice();
  const { t } = useTexts();
  const toast = useToast();
  const leaveForUnsent = useLeave(() => router.replace('/unsent'), 0);
  const [form, setForm] = useState(restored ?? saved);
  const [status, setStatus] = useState(restored ? 'kept' : 'clean');
  const now = useRef({ form: restored ?? saved, saved, saving: false, finished: false });

  function fail(how, error) {
    crashes.report(error);
    setStatus(how);
  }

  /** `update` takes the latest form and gives the next. */
  function change(update) {
    // It would show for a moment, and be in neither the save nor a draft.
    if (now.current.finished) return;
    const next = update(now.current.form);
    now.current.form = next;
    setForm(next);
    // During a save the form's basedOn is about to change, so its draft is written afterwards.
    if (now.current.saving) return;
    const clean = sameJson(next, now.current.saved);
    (clean ? dropDraft(store, name) : writeDraft(store, name, next)).then(
      () => now.current.saving || setStatus(clean ? 'clean' : 'kept'),
      (error) => fail('draftFailed', error),
    );
  }

  /**
   * `plan(form)` gives `{ edits, discard?, settleConflicts?, rebase?, savedForm? }`. A form that stays open
   * gives `rebase(form, basedOns)`, which puts each edit's next basedOn into a form; without it the form is
   * finished, and takes no more changes or saves. `savedForm` is for a save that leaves something out, such as
   * a bad grade: the form as the records will have it. Resolves to whether it was saved.
   */
  function save(plan) {
    if (now.current.saving) return Promise.resolve(false);
    const { edits, rebase, savedForm: partial, ...also } = plan(now.current.form);
    const savedForm = partial ?? now.current.form;
    const dropDrafts = sameJson(savedForm, now.current.form) ? [name] : [];
    Object.assign(now.current, { saving: true, finished: !rebase });
    setStatus('saving');
    return saveEdits(store, edits, { ...also, dropDrafts }).then(
      (basedOns) => {
        // An old draft met a later save on this phone. That one stands, and she must not read "saved".
        if (anySetAside(edits, basedOns)) {
          toast(t('outbox.conflict.onSave'));
          leaveForUnsent();
          return false;
        }
        if (!rebase) return true;
        Object.assign(now.current, { saving: false, saved: rebase(savedForm, basedOns) });
        change((latest) => rebase(latest, basedOns));
        return true;
      },
      (error) => {
        Object.assign(now.current, { saving: false, finished: false });
        fail('saveFailed', error);
        return false;
      },
    );
  }

  /** Back to what is saved. */
  const discard = () => change(() => now.current.saved);

  return { form, status, change, save, discard };
}
