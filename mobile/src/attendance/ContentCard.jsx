// What was taught in the lesson, and its skills. It is short until she writes more, to leave room for the students.
import { isBlank, LIMITS, maxLengthFor, textLength } from '@caderneta/core';
import { useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { ContentSuggestions } from '../reuse/ContentSuggestions.jsx';
import { SkillsDialog } from '../skills/SkillsDialog.jsx';
import { offersSkills } from '../skills/SkillsField.jsx';
import { colors, corners, sizes, space, typeScale } from '../theme.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { useToast } from '../ui/Toast.jsx';

// Under a short text the counter would only push the students down.
const COUNTER_FROM = 200;

/** `slot` is the lesson's first. `onChange` takes what changed of `{ content, skills }`. */
export function ContentCard({ classroom, date, slot, content, skills, readOnly, onChange }) {
  const { t } = useTexts();
  const toast = useToast();
  const field = useRef(null);
  const [writing, setWriting] = useState(false);
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  function change(fields) {
    // Undoing a taken content after this would take her new words with it.
    toast(null);
    onChange(fields);
  }

  function take(taken) {
    change(taken);
    if (!isBlank(content) || skills.length > 0)
      toast(t('reuse.content.replaced'), { onUndo: () => onChange({ content, skills }) });
  }

  return (
    <>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => field.current.focus()}
        style={[styles.card, writing && styles.writing]}
      >
        <View style={styles.top}>
          <Text kind="strong" style={styles.title}>
            {t('attendance.contentShort')}
          </Text>
          <View style={styles.tools}>
            {!readOnly && (
              <Tool icon="history" label={t('reuse.content.open')} onPress={() => setDialog('contents')} />
            )}
            {offersSkills(classroom.component, skills, readOnly) && (
              <Tool
                icon="bullseye-arrow"
                label={t('reuse.skills.count', { count: skills.length })}
                onPress={() => setDialog('skills')}
              />
            )}
          </View>
        </View>
        <TextInput
          ref={field}
          aria-label={t('attendance.content')}
          placeholder={t(readOnly ? 'attendance.noContent' : 'attendance.contentPlaceholder')}
          placeholderTextColor={colors.quiet}
          value={content}
          onChangeText={(text) => change({ content: text })}
          maxLength={maxLengthFor(content, LIMITS.textLength)}
          readOnly={readOnly}
          multiline
          onFocus={() => setWriting(true)}
          onBlur={() => setWriting(false)}
          style={styles.field}
        />
        {content.length >= COUNTER_FROM && (
          <Text kind="small" style={styles.counter}>{`${textLength(content)}/${LIMITS.textLength}`}</Text>
        )}
      </Pressable>
      {dialog === 'contents' && (
        <ContentSuggestions classroom={classroom} date={date} slot={slot} onTake={take} onClose={close} />
      )}
      {dialog === 'skills' && (
        <SkillsDialog
          component={classroom.component}
          codes={skills}
          readOnly={readOnly}
          onChange={(codes) => change({ skills: codes })}
          onClose={close}
        />
      )}
    </>
  );
}

function Tool({ icon, label, onPress }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.tool, pressed && styles.pressed]}
    >
      <Icon name={icon} size={16} />
      <Text kind="label" color="navy">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: corners.card,
    backgroundColor: colors.card,
  },
  writing: { borderColor: colors.navy },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: sizes.target,
    marginVertical: -space.xs,
    marginRight: -space.sm,
  },
  title: { flexGrow: 1, paddingVertical: space.sm },
  tools: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  tool: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: sizes.target, paddingHorizontal: 6 },
  pressed: { opacity: 0.6 },
  field: {
    ...typeScale.body,
    minHeight: 32,
    maxHeight: 168,
    // On a phone the field grows with its text; a browser has to be told.
    fieldSizing: 'content',
    padding: 0,
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  counter: { textAlign: 'right' },
});
