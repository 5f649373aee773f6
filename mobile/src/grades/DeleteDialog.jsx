// Asks before an assessment is deleted, or says why it cannot be.
import { Dialog } from '../ui/Dialog.jsx';
import { useDeletion } from './useDeletion.js';

export function DeleteDialog({ onClose, onDeleted, ...assessment }) {
  const question = useDeletion({
    ...assessment,
    onDeleted: () => {
      onClose();
      onDeleted();
    },
  });
  return question && <Dialog {...question} onClose={onClose} />;
}
