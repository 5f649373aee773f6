// The content that the lessons of one `date` still lack.
import { isDate, localDate } from '@caderneta/core';
import { useLocalSearchParams } from 'expo-router';
import { ClassScreen, useRouteClassroom } from '../../../../src/classes/ClassScreen.jsx';
import { useReadOnce } from '../../../../src/data/reads.js';
import { useTexts } from '../../../../src/i18n/useTexts.js';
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
  const { date } = useLocalSearchParams();
  const opening = useReadOnce([classroom.id, date], (store) =>
    readContentOpening(store, classroom, isDate(date) ? date : localDate()),
  );
  return opening ? <ContentForm classroom={classroom} opening={opening} /> : <Spinner />;
}
