// The whole screen for one student's descriptive text, with the way to the previous and the next student.
import { displayName, isBlank, LIMITS, maxLengthFor, textLength } from '@caderneta/core';
import { useRef, useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { Button, IconButton } from '../ui/Button.jsx';
import { TextField } from '../ui/Field.jsx';
import { layout } from '../ui/layout.js';
import { Footer, Page, Screen } from '../ui/Screen.jsx';
import { TextHistory } from './TextHistory.jsx';

/**
 * Render it only while it is open. `students` are those that she can step through, and `subject` is the
 * assessment or period written about, as `{ id, title, date }`. Every keystroke goes to `onChange(text)`, so
 * closing loses nothing. `notice` goes in the footer, and children at the end of the page.
 */
export function TextEditor({
  classroom,
  subject,
  students,
  student,
  text,
  placeholder,
  readOnly,
  notice,
  onChange,
  onStudent,
  onClose,
  children,
}) {
  const { t } = useTexts();
  const field = useRef(null);
  const [showing, setShowing] = useState(false);
  const place = students.findIndex(({ id }) => id === student.id);
  const [previous, next] = [students[place - 1], students[place + 1]];
  const name = displayName(student);
  const toWrite = !readOnly && isBlank(text);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={name}
      // Android opens no keyboard for a field that took the cursor before its modal showed, and focus() is then ignored.
      onShow={() => {
        setShowing(true);
        if (toWrite) field.current?.focus();
      }}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <Screen
          inModal
          title={name}
          subtitle={dotted(
            t('grades.editor.place', { place: place + 1, total: students.length }),
            subject.title,
          )}
          onBack={onClose}
        >
          <Page key={student.id}>
            <TextField
              ref={field}
              label={t('grades.editor.label')}
              corner={`${textLength(text)}/${LIMITS.textLength}`}
              value={text}
              onChangeText={onChange}
              maxLength={Math.max(text.length, maxLengthFor(text, LIMITS.textLength))}
              readOnly={readOnly}
              autoFocus={toWrite && showing}
              multiline
              // With a scroll of its own, iOS lets the line being typed slip under the keyboard.
              scrollEnabled={false}
              placeholder={placeholder}
              inputStyle={styles.text}
            />
            <TextHistory
              classroom={classroom}
              studentId={student.id}
              until={subject.date}
              exceptId={subject.id}
              onUse={toWrite ? onChange : undefined}
            />
            {children}
          </Page>
          <Footer>
            {notice}
            <IconButton
              icon="chevron-left"
              label={t('grades.editor.previous')}
              disabled={!previous}
              onPress={() => onStudent(previous)}
            />
            <Button
              pinned
              look="outline"
              label={t('grades.next')}
              aria-label={t('grades.editor.next')}
              disabled={!next}
              onPress={() => onStudent(next)}
              style={layout.grow}
            />
            <Button pinned label={t('common.done')} onPress={onClose} style={layout.grow} />
          </Footer>
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 200 } });
