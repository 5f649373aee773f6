// Why some records were rejected, with the ways on: send them again, or discard them.
import { useState } from 'react';
import { useWrite } from '../data/useWrite.js';
import { discardEdits, resendEdits } from '../db/edits.js';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { goBack } from '../links.js';
import { Notice } from '../ui/Notice.jsx';
import { useToast } from '../ui/Toast.jsx';
import { DiscardDialog } from './DiscardDialog.jsx';

/** Either way on closes the screen, since what an open form was based on no longer stands. */
export function RejectionNotice({ entries, rule, actions = [] }) {
  const texts = useTexts();
  const { t } = texts;
  const write = useWrite();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const rejected = entries.filter((entry) => entry.rejection);
  if (rejected.length === 0) return null;

  const reasons = new Set(rejected.map(({ rejection }) => problemText(texts, rejection, rule)));
  const settle = (action, message) =>
    write(
      (store) => action(store, rejected),
      () => {
        toast(t(message));
        goBack();
      },
    );
  return (
    <>
      <Notice
        tone="bad"
        title={t('outbox.rejectedTitle')}
        text={[...reasons].join(' ')}
        actions={[
          ...actions,
          { label: t('common.discard'), onPress: () => setAsking(true) },
          { label: t('outbox.sendAgain'), onPress: () => settle(resendEdits, 'outbox.sentAgain') },
        ]}
      />
      {asking && (
        <DiscardDialog
          onDiscard={() => settle(discardEdits, 'outbox.discarded')}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
