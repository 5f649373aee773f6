// What heads a form of grades: why it cannot be changed, or else that it holds her conflict copy or an earlier draft.
import { RestoredDraftNotice } from '../data/DraftNotices.jsx';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { Notice } from '../ui/Notice.jsx';

export function LockNotice({ lock }) {
  const texts = useTexts();
  return lock && <Notice tone="navy" icon="lock-outline" text={problemText(texts, lock)} />;
}

export function FormNotices({ lock, draft, outdated }) {
  const { t } = useTexts();
  if (lock) {
    return (
      <>
        <LockNotice lock={lock} />
        {draft.status === 'kept' && <Notice icon="file-restore-outline" text={t('grades.lockedDraft')} />}
      </>
    );
  }
  // An outdated draft would replace nothing, whatever it began from.
  const replaces = draft.form.conflictIds && !outdated;
  return (
    <>
      {replaces && <Notice tone="navy" icon="compare-horizontal" text={t('outbox.conflict.inForm')} />}
      <RestoredDraftNotice draft={draft} outdated={outdated} />
    </>
  );
}
