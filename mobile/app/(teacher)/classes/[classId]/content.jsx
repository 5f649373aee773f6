// The content that the lessons of one `date` still lack.
import { isDate, localDate } from '@caderneta/core';
import { ClassScreen, useRouteClassroom } from '../../../../src/classes/ClassScreen.jsx';
import { useReadOnce } from '../../../../src/data/reads.js';
import { useTexts } from '../../../../src/i18n/useTexts.js';
import { useParams } from '../../../../src/links.js';
import { ContentForm } from '../../../../src/todo/ContentForm.jsx';
import { readContentOpening } from '../../../../src/todo/missingContent.js';
import { Spinner } from '../../../../src/ui/States.jsx';

export default function Content() {
  const { t } = useTexts();
  const classroom = useRouteClassroom();
  return (
    <ClassScreen classroom={classroom} title={t('attendance.content')}>
      <Chosen classroom={classroom} />
    </ClassScreen>
  );
}

function Chosen({ classroom }) {
  const { date } = useParams();
  const opening = useReadOnce([classroom.id, date], (store) =>
    readContentOpening(store, classroom, isDate(date) ? date : localDate()),
  );
  return opening ? <ContentForm classroom={classroom} opening={opening} /> : <Spinner />;
}
