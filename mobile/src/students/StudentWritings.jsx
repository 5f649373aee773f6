// What has been written about a student: descriptive texts, and notes. A note leads to where it was written.
import { useTexts } from '../i18n/useTexts.js';
import { openClass } from '../links.js';
import { RowCard } from '../ui/Card.jsx';
import { Heading } from '../ui/Heading.jsx';
import { Row } from '../ui/Row.jsx';
import { Text } from '../ui/Text.jsx';
import { noteTitle, writtenTexts } from './wording.js';

function openNote({ classId, id }, { period, date, slots }) {
  if (period) openClass(classId, 'period-results', { periodId: period.id, studentId: id });
  else openClass(classId, 'roll-call', { date, slots: slots.join(',') });
}

export function StudentWritings({ profile }) {
  const texts = useTexts();
  const { t } = texts;
  const { student, notes } = profile;
  const written = writtenTexts(texts, profile);
  return (
    <>
      {written.length > 0 && (
        <>
          <Heading>{t('students.texts')}</Heading>
          <RowCard>
            {written.map(({ title, text }, index) => (
              <Row key={index} title={title}>
                <Text selectable>{text}</Text>
              </Row>
            ))}
          </RowCard>
        </>
      )}
      <Heading>{t('students.notes.title')}</Heading>
      <RowCard>
        {notes.length === 0 && <Row title={t('students.notes.none')} detail={t('students.notes.how')} />}
        {notes.map((note) => (
          <Row key={note.id} title={noteTitle(texts, note)} onPress={() => openNote(student, note)}>
            <Text>{note.text}</Text>
          </Row>
        ))}
      </RowCard>
    </>
  );
}
