// The frame of a student's pages: it reads the student's year, and says so when the class no longer lists them.
import { displayName, KINDS, studentById } from '@caderneta/core';
import { ClassScreen, useRouteClassroom } from '../classes/ClassScreen.jsx';
import { classTitle } from '../classes/wording.js';
import { useRead } from '../data/reads.js';
import { useToday } from '../data/useClock.js';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { useParams } from '../links.js';
import { Page } from '../ui/Screen.jsx';
import { EmptyState, Spinner } from '../ui/States.jsx';
import { profileOf } from './profile.js';
import { readStudentRecords } from './records.js';

/** `Content` is given the student's `profile`. With no `title`, the student's name is the title. */
export function StudentScreen({ title, Content }) {
  const { t } = useTexts();
  const today = useToday();
  const { classId, studentId } = useParams();
  const classroom = useRouteClassroom();
  const records = useRead(['student', classId, studentId], { topics: KINDS, classId }, (store) =>
    readStudentRecords(store, classId, studentId),
  );
  const student = classroom && studentById(classroom, studentId);
  if (!student) {
    return (
      <ClassScreen classroom={classroom} title={title ?? t('common.student')}>
        <Page>
          <EmptyState
            icon="account-question-outline"
            title={t('students.notListed')}
            text={t('students.askOffice')}
          />
        </Page>
      </ClassScreen>
    );
  }
  const name = displayName(student);
  const number = t('students.number', { number: student.rollNumber });
  return (
    <ClassScreen
      classroom={classroom}
      needsHistory
      title={title ?? name}
      subtitle={title ? dotted(name, classroom.name) : dotted(number, classTitle(classroom))}
    >
      {records ? <Content profile={profileOf({ classroom, student, records, today })} /> : <Spinner />}
    </ClassScreen>
  );
}
