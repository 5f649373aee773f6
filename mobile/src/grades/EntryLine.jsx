// One student with the control for the class's form: a grade box, the concepts, or the way to a text.
import { displayName, formOf } from '@caderneta/core';
import { Pressable, StyleSheet, View } from 'react-native';
import { StudentLine } from '../classes/StudentLine.jsx';
import { DASH, dotted } from '../i18n/format.js';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { space } from '../theme.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { ConceptPicker, useConceptPlace } from './ConceptPicker.jsx';
import { GradeInput, useTypedGrade } from './GradeInput.jsx';

const PREVIEW_LENGTH = 300;
const SHORT_CONCEPT = 4;

/**
 * Takes `{ rule, student, text, readOnly, chain, onChange(studentId, text) }`, and StudentLine's `caption`,
 * `captionColor`, `hint` and `onPress`. `warning` is about what is stored, and comes before all else under the
 * name. For a descriptive text the whole line is the button, and `onPress` should open the TextEditor.
 */
export function EntryLine({ warning, ...line }) {
  const Line = LINES[formOf(line.rule)];
  const flag = warning ? { caption: warning, captionColor: 'bad' } : null;
  return <Line {...line} flag={flag} />;
}

function GradeLine({ rule, text, readOnly, chain, flag, onChange, ...line }) {
  const texts = useTexts();
  const { id } = line.student;
  const { error, input } = useTypedGrade(rule, text, (next) => onChange(id, next));
  const wrong = flag ?? (error && { caption: problemText(texts, error, rule), captionColor: 'bad' });
  return (
    <StudentLine whole wide {...line} {...wrong}>
      <GradeInput
        {...input}
        id={id}
        chain={chain}
        label={texts.t('grades.gradeOf', { name: displayName(line.student) })}
        accessibilityHint={wrong?.caption}
        placeholder={readOnly ? DASH : undefined}
        readOnly={readOnly}
      />
    </StudentLine>
  );
}

function ConceptLine({ rule, text, readOnly, flag, onChange, ...line }) {
  const { t } = useTexts();
  const place = useConceptPlace(rule);
  const beside = readOnly ? rule.concepts.every(({ length }) => length <= SHORT_CONCEPT) : place === 'beside';
  const control = readOnly ? (
    <Text kind="strong" style={beside ? styles.end : styles.underName}>
      {text || DASH}
    </Text>
  ) : (
    <ConceptPicker
      rule={rule}
      label={t('grades.conceptOf', { name: displayName(line.student) })}
      value={text}
      onChange={(next) => onChange(line.student.id, next)}
    />
  );
  return (
    <>
      <StudentLine whole {...line} {...flag}>
        {beside && control}
      </StudentLine>
      {!beside && <View style={styles.below}>{control}</View>}
    </>
  );
}

function TextLine({ student, text, caption, captionColor, readOnly, flag, onPress }) {
  const { t } = useTexts();
  const preview = text.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ').trim();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('grades.editor.open')}
      onPress={onPress}
      style={pressedStyle}
    >
      <StudentLine
        student={student}
        caption={dotted(caption, preview) || t('grades.editor.none')}
        captionColor={captionColor}
        whole={Boolean(flag)}
        {...flag}
      >
        <View style={styles.end}>
          <Icon name={preview || readOnly ? 'chevron-right' : 'pencil-outline'} color="quiet" />
        </View>
      </StudentLine>
    </Pressable>
  );
}

const pressedStyle = ({ pressed }) => pressed && styles.pressed;

const LINES = { numeric: GradeLine, concept: ConceptLine, descriptive: TextLine };

const styles = StyleSheet.create({
  end: { maxWidth: '48%', paddingHorizontal: space.sm },
  below: { paddingHorizontal: 6, paddingBottom: space.sm },
  underName: { marginLeft: 30 },
  pressed: { opacity: 0.6 },
});
