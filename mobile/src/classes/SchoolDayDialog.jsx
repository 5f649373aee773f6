// Picks a date from the class's calendar. Any day can be picked; the form says why one will not do.
import { Dialog } from '../ui/Dialog.jsx';
import { SchoolCalendar } from './SchoolCalendar.jsx';

export function SchoolDayDialog({ title, onPick, onClose, ...calendar }) {
  const pick = (date) => {
    onClose();
    onPick(date);
  };
  return (
    <Dialog flush title={title} onClose={onClose}>
      <SchoolCalendar {...calendar} onPick={pick} />
    </Dialog>
  );
}
