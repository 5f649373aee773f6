// The students who match what she has typed, each with the class that the row leads to.
import { Keyboard } from 'react-native';
import { classTitle } from '../classes/wording.js';
import { useClasses, useRead } from '../data/reads.js';
import { useToday } from '../data/useClock.js';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { departureText } from '../periods/wording.js';
import { CardList } from '../ui/Card.jsx';
import { Row } from '../ui/Row.jsx';
import { EmptyState, Spinner } from '../ui/States.jsx';
import { Text } from '../ui/Text.jsx';
import { openStudent } from './openStudent.js';
import { findStudents, readDirectory } from './search.js';

export function SearchResults({ query }) {
  const { t } = useTexts();
  const classes = useClasses();
  const directory = useRead(['directory'], {}, readDirectory);
  if (!classes || !directory) return <Spinner />;

  const classOf = (student) => classes.find(({ id }) => id === student.classId);
  const found = findStudents(directory, query).filter(classOf);
  return (
    <CardList
      data={found}
      keyExtractor={({ classId, id }) => JSON.stringify([classId, id])}
      renderItem={({ item }) => <Found student={item} classRow={classOf(item)} />}
      header={
        found.length > 0 && (
          <Text kind="small" role="status" aria-live="polite">
            {t('students.search.found', { count: found.length })}
          </Text>
        )
      }
      empty={
        <EmptyState
          icon="account-search-outline"
          title={t(query.trim() ? 'students.search.nobody' : 'students.search.everywhere')}
          text={t('students.search.hint')}
        />
      }
      initialNumToRender={8}
      windowSize={3}
    />
  );
}

function Found({ student, classRow }) {
  const texts = useTexts();
  const today = useToday();
  function open() {
    Keyboard.dismiss();
    openStudent(student);
  }
  return (
    <Row title={student.name} detail={classTitle(classRow)} onPress={open}>
      <Text kind="small">{dotted(classRow.school.name, departureText(texts, student, today))}</Text>
    </Row>
  );
}
