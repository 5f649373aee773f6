// One student in a list: roll number, name, and a control or a figure at the end.
import { displayName } from '@caderneta/core';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { colors, sizes, space } from '../theme.js';
import { textRoom } from '../ui/largeText.js';
import { Text } from '../ui/Text.jsx';
import { enrolmentText } from './wording.js';

/**
 * `caption` goes under the name, cut at three lines unless it must be `whole`, as numbers and errors must. With
 * `onPress`, the name is a button, and `hint` says what it opens. A `wide` control drops under the name where
 * large text would otherwise break its words.
 */
export function StudentLine({
  student,
  caption,
  captionColor,
  whole = false,
  greyed = false,
  wide = false,
  hint,
  onPress,
  children,
}) {
  const names = (
    <>
      <Text color={greyed ? 'quiet' : 'text'}>{displayName(student)}</Text>
      {caption ? (
        <Text kind="small" color={captionColor} numberOfLines={whole ? undefined : 3}>
          {caption}
        </Text>
      ) : null}
    </>
  );
  return (
    <View style={[styles.line, wide && styles.wrapping, greyed && styles.greyed]}>
      <Text kind="small" maxFontSizeMultiplier={1.2} style={styles.number}>
        {student.rollNumber}
      </Text>
      {onPress ? (
        <Pressable
          role="button"
          accessibilityHint={hint}
          onPress={onPress}
          style={wide ? roomyNameStyle : nameStyle}
        >
          {names}
        </Pressable>
      ) : (
        <View style={[styles.names, wide && styles.roomy]}>{names}</View>
      )}
      {children}
    </View>
  );
}

/** A student who is not in the class on `date`: grey, with the reason in place of a control. */
export function NotEnrolledLine({ student, date, caption }) {
  const texts = useTexts();
  return (
    <StudentLine student={student} caption={caption} greyed wide>
      <Text kind="small" style={styles.reason}>
        {enrolmentText(texts, student, date)}
      </Text>
    </StudentLine>
  );
}

const nameStyle = ({ pressed }) => [styles.names, pressed && styles.pressed];
const roomyNameStyle = (state) => [nameStyle(state), styles.roomy];

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs, paddingRight: 6 },
  greyed: { backgroundColor: colors.page },
  number: { width: 36, paddingRight: space.sm, textAlign: 'right' },
  names: { flex: 1, justifyContent: 'center', minHeight: sizes.target, paddingRight: space.xs },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  roomy: { minWidth: textRoom(90) },
  pressed: { opacity: 0.6 },
  reason: { maxWidth: textRoom(144), flexShrink: 1, paddingHorizontal: space.sm, textAlign: 'right' },
});
