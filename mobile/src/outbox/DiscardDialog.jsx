// The question before unsent work is thrown away.
import { useTexts } from '../i18n/useTexts.js';
import { Dialog } from '../ui/Dialog.jsx';

export function DiscardDialog({ onDiscard, onClose }) {
  const { t } = useTexts();
  const discard = () => {
    onClose();
    onDiscard();
  };
  return (
    <Dialog
      title={t('outbox.discardTitle')}
      text={t('outbox.discardText')}
      actions={[{ look: 'danger', label: t('common.discard'), onPress: discard }]}
      onClose={onClose}
    />
  );
}
