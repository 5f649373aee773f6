// What was taught in the lesson. It is one line until she writes more, to leave room for the students.
import { LIMITS, maxLengthFor, textLength } from '@caderneta/core';
import { useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { colors, corners, space, typeScale } from '../theme.js';
import { Icon } from '../ui/Icon.jsx';
import { layout } from '../ui/layout.js';
import { Text } from '../ui/Text.jsx';

export function ContentCard({ content, readOnly, onChange }) {
  const { t } = useTexts();
  const field = useRef(null);
  const [writing, setWriting] = useState(false);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => field.current.focus()}
      style={[styles.card, writing && styles.writing]}
    >
      <View style={layout.line}>
        <Text kind="strong" style={layout.fill}>
          {t('attendance.content')}
        </Text>
        {content || writing ? (
          <Text kind="small">{`${textLength(content)}/${LIMITS.textLength}`}</Text>
        ) : (
          !readOnly && <Icon name="pencil-outline" color="quiet" size={18} />
        )}
      </View>
      <TextInput
        ref={field}
        aria-label={t('attendance.content')}
        placeholder={t(readOnly ? 'attendance.noContent' : 'attendance.contentPlaceholder')}
        placeholderTextColor={colors.quiet}
        value={content}
        onChangeText={onChange}
        maxLength={maxLengthFor(content, LIMITS.textLength)}
        readOnly={readOnly}
        multiline
        onFocus={() => setWriting(true)}
        onBlur={() => setWriting(false)}
        style={styles.field}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: corners.card,
    backgroundColor: colors.card,
  },
  writing: { borderColor: colors.navy },
  field: {
    ...typeScale.body,
    minHeight: 48,
    maxHeight: 168,
    paddingHorizontal: 0,
    paddingVertical: space.xs,
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
