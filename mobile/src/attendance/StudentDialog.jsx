// One student in the roll call, closer up: a mark for each slot, and a short note.
import { displayName, LIMITS, maxLengthFor, textLength } from '@caderneta/core';
import { View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { Dialog } from '../ui/Dialog.jsx';
import { TextField } from '../ui/Field.jsx';
import { layout } from '../ui/layout.js';
import { Text } from '../ui/Text.jsx';
import { MarkToggle } from './MarkToggle.jsx';
import { slotsText } from './wording.js';

export function StudentDialog({ student, form, readOnly, onMark, onNote, onClose }) {
  const texts = useTexts();
  const { t } = texts;
  const note = form.notes[student.id] ?? '';
  return (
    <Dialog title={displayName(student)} closeLabel={t('common.done')} onClose={onClose}>
      {form.lessons.map(({ slot, marks }) => (
        <View key={slot} style={layout.line}>
          <Text style={layout.fill}>{slotsText(texts, [slot])}</Text>
          <MarkToggle
            label={slotsText(texts, [slot])}
            mark={marks[student.id]}
            disabled={readOnly}
            onMark={(mark) => onMark(student.id, mark, slot)}
          />
        </View>
      ))}
      <TextField
        label={t('attendance.note')}
        corner={`${textLength(note)}/${LIMITS.noteLength}`}
        hint={t('attendance.noteHint')}
        value={note}
        onChangeText={(text) => onNote(student.id, text)}
        maxLength={maxLengthFor(note, LIMITS.noteLength)}
        readOnly={readOnly}
        multiline
      />
    </Dialog>
  );
}
