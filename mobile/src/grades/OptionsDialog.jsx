// An assessment's options, from the list. Deleting is asked in this same dialog, since iOS cannot present one
// modal while another is closing.
import { useState } from 'react';
import { useTexts } from '../i18n/useTexts.js';
import { Dialog } from '../ui/Dialog.jsx';
import { Row } from '../ui/Row.jsx';
import { assessmentActions, deleteAction } from './actions.js';
import { useDeletion } from './useDeletion.js';

export function OptionsDialog({ classroom, entry, locked, onClose }) {
  const texts = useTexts();
  const [deleting, setDeleting] = useState(false);
  const question = useDeletion({ classroom, entry, onDeleted: onClose });
  if (deleting && question) return <Dialog {...question} onClose={onClose} />;
  const choose = (action) => {
    onClose();
    action.onPress();
  };
  return (
    <Dialog flush title={entry.data.title} onClose={onClose}>
      {assessmentActions(texts, entry, locked).map((action) => (
        <Row key={action.title} {...action} onPress={() => choose(action)} />
      ))}
      {!locked && <Row {...deleteAction(texts, () => setDeleting(true))} chevron={false} />}
    </Dialog>
  );
}
