// Texts about a student, in full, which no table cell could hold.
import { displayName } from '@caderneta/core';
import { StyleSheet, View } from 'react-native';
import { DASH } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { space } from '../theme.js';
import { RowCard } from '../ui/Card.jsx';
import { Heading } from '../ui/Heading.jsx';
import { Row } from '../ui/Row.jsx';
import { Text } from '../ui/Text.jsx';
import { enrolmentNote } from './wording.js';

/** `notes` are `{ title?, text }`. */
export function StudentNotes({ report, student, notes }) {
  const texts = useTexts();
  return (
    <Row
      title={`${student.rollNumber}. ${displayName(student)}`}
      detail={enrolmentNote(texts, student, report)}
    >
      {notes.length === 0 && <Text color="quiet">{DASH}</Text>}
      {notes.map(({ title, text }, index) => (
        <View key={index} style={styles.note}>
          {title ? (
            <Text kind="label" color="quiet">
              {title}
            </Text>
          ) : null}
          <Text>{text}</Text>
        </View>
      ))}
    </Row>
  );
}

/** Those of `rows` who have notes, under a heading. */
export function NotesCard({ title, report, rows }) {
  const noted = rows.filter(({ notes }) => notes.length > 0);
  if (noted.length === 0) return null;
  return (
    <>
      <Heading>{title}</Heading>
      <RowCard>
        {noted.map((row) => (
          <StudentNotes key={row.student.id} report={report} {...row} />
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({ note: { marginTop: space.xs } });
