// Why some records were rejected, with the ways on: send them again, or discard them.
import { useState } from 'react';
import { useLeave } from '../data/useLeave.js';
import { useWrite } from '../data/useWrite.js';
import { resendEdits, saveEdits } from '../db/edits.js';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { Notice } from '../ui/Notice.jsx';
import { useToast } from '../ui/Toast.jsx';
import { DiscardDialog } from './DiscardDialog.jsx';
import { rejectionTitle } from './wording.js';

/**
 * Either way on closes the screen, since what an open form was based on no longer stands. `unsaved` names a
 * draft made over these records: it is discarded with them, and only Save, which includes it, sends them again.
 */
export function RejectionNotice({ entries, rule, unsaved, actions = [] }) {
  const texts = useTexts();
  const { t } = texts;
  const write = useWrite();
  const toast = useToast();
  const leave = useLeave();
  const [asking, setAsking] = useState(false);
  const rejected = entries.filter((entry) => entry.rejection);
  if (rejected.length === 0) return null;

  const reasons = new Set(rejected.map(({ rejection }) => problemText(texts, rejection, rule)));
  const settle = (action, message) =>
    write(
      (store) => action(store, rejected),
      () => {
        toast(t(message));
        leave();
      },
    );
  const discard = (store) =>
    saveEdits(store, [], { discard: rejected, dropDrafts: unsaved ? [unsaved] : [] });
  const deletion = rejected.every(({ rejection }) => rejection.deletion);
  return (
    <>
      <Notice
        tone="bad"
        title={rejectionTitle(texts, { deletion })}
        text={[...reasons].join(' ')}
        actions={[
          ...actions,
          { label: t('common.discard'), onPress: () => setAsking(true) },
          {
            label: t('outbox.sendAgain'),
            disabled: Boolean(unsaved),
            onPress: () => settle(resendEdits, 'outbox.sentAgain'),
          },
        ]}
      />
      {asking && (
        <DiscardDialog
          deletion={deletion}
          onDiscard={() => settle(discard, 'outbox.discarded')}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
