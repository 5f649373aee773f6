// The question before unsent work is thrown away.
import { useTexts } from '../i18n/useTexts.js';
import { Dialog } from '../ui/Dialog.jsx';

/**
 * `deletion` says that the work is only a deletion, so that nothing typed goes with it. `text` is for when what
 * stays is not the school system's version.
 */
export function DiscardDialog({ deletion = false, text, onDiscard, onClose }) {
  const { t } = useTexts();
  const discard = () => {
    onClose();
    onDiscard();
  };
  return (
    <Dialog
      title={t(deletion ? 'outbox.discardDeletionTitle' : 'outbox.discardTitle')}
      text={text || t(deletion ? 'outbox.discardDeletionText' : 'outbox.discardText')}
      actions={[{ look: 'danger', label: t('common.discard'), onPress: discard }]}
      onClose={onClose}
    />
  );
}
