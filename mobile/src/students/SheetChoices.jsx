// What she decides about a student's PDF: the name, the warnings, and each note.
import { displayName } from '@caderneta/core';
import { useTexts } from '../i18n/useTexts.js';
import { RowCard } from '../ui/Card.jsx';
import { Heading } from '../ui/Heading.jsx';
import { ChoiceRow } from '../ui/Row.jsx';
import { Text } from '../ui/Text.jsx';
import { noteTitle } from './wording.js';

export function SheetChoices({ profile: { student, warnings, notes }, choices, onChange }) {
  const texts = useTexts();
  const { t } = texts;
  const { civilName, noteIds } = choices;
  const choose = (change) => onChange({ ...choices, ...change });
  const toggle = (id) =>
    choose({ noteIds: noteIds.includes(id) ? noteIds.filter((each) => each !== id) : [...noteIds, id] });
  return (
    <>
      {displayName(student) !== student.name && (
        <>
          <Heading>{t('students.sheet.name')}</Heading>
          <RowCard role="radiogroup" aria-label={t('students.sheet.name')}>
            <ChoiceRow
              role="radio"
              title={t('students.sheet.socialName')}
              detail={displayName(student)}
              checked={!civilName}
              onPress={() => choose({ civilName: false })}
            />
            {/* Others may be looking at her screen, so the civil name shows only once it is chosen. */}
            <ChoiceRow
              role="radio"
              title={t('students.sheet.civilName')}
              detail={civilName ? student.name : t('students.sheet.civilNameHint')}
              checked={civilName}
              onPress={() => choose({ civilName: true })}
            />
          </RowCard>
        </>
      )}
      {warnings.length + notes.length > 0 && (
        <>
          <Heading>{t('students.sheet.include')}</Heading>
          {notes.length > 0 && <Text kind="small">{t('students.sheet.notesHint')}</Text>}
          <RowCard>
            {warnings.length > 0 && (
              <ChoiceRow
                title={t('students.warnings', { count: warnings.length })}
                checked={choices.warnings}
                onPress={() => choose({ warnings: !choices.warnings })}
              />
            )}
            {notes.map((note) => (
              <ChoiceRow
                key={note.id}
                title={noteTitle(texts, note)}
                detail={note.text}
                checked={noteIds.includes(note.id)}
                onPress={() => toggle(note.id)}
              />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
}
