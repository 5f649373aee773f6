// The box for one numeric grade, and what it shows while she types.
import { beginsGrade, parseGrade } from '@caderneta/core';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { colors, corners, fonts, sizes } from '../theme.js';

/**
 * Gives `{ error, input }`: the problem to word beside the box, and GradeInput's props. Half of a valid grade
 * is no error until she leaves it, and a whole one then shows with the rule's decimals.
 */
export function useTypedGrade(rule, text, onChange) {
  const { format } = useTexts();
  const [typing, setTyping] = useState(false);
  const { value = null, error: found = null } = parseGrade(rule, text);
  const error = found && typing && beginsGrade(rule, text) ? null : found;
  const input = {
    rule,
    value: typing || value === null ? text : format.grade(rule, value),
    invalid: Boolean(error),
    onChangeText(next) {
      setTyping(true);
      onChange(next);
    },
    onBlur: () => setTyping(false),
  };
  return { error, input };
}

/** In a list it takes useFieldChain's `chain` and its student's `id`. Other props go to the TextInput. */
export function GradeInput({
  rule,
  label,
  value,
  invalid,
  readOnly,
  chain,
  id,
  onChangeText,
  onBlur,
  ...input
}) {
  const field = useRef(null);
  const [focused, setFocused] = useState(false);
  useEffect(() => chain?.add(id, { input: field.current, settle: onBlur }), [chain, id, onBlur]);
  return (
    <TextInput
      ref={field}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      readOnly={readOnly}
      // The decimal pad has no minus sign.
      inputMode={rule.min < 0 ? 'text' : 'decimal'}
      // On iOS this would put a second bar with Next under the footer's.
      enterKeyHint={chain && Platform.OS !== 'ios' ? 'next' : undefined}
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={chain?.next}
      // The selection is made a moment after the focus, and in a blank box would catch her first digit.
      selectTextOnFocus={!focused && value !== ''}
      autoComplete="off"
      disableFullscreenUI
      maxFontSizeMultiplier={1.3}
      placeholderTextColor={colors.quiet}
      onChangeText={(next) => {
        chain?.entered(id);
        onChangeText(next);
      }}
      onFocus={() => {
        setFocused(true);
        chain?.entered(id);
      }}
      onBlur={() => {
        setFocused(false);
        chain?.left(id);
        onBlur?.();
      }}
      style={[styles.box, readOnly ? styles.fixed : focused && styles.focused, invalid && styles.invalid]}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: 80,
    height: sizes.target,
    padding: 0,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corners.control,
    color: colors.text,
    fontFamily: fonts.semibold,
    fontSize: 17,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderWidth: 2, borderColor: colors.navy, backgroundColor: colors.navySoft },
  invalid: { borderWidth: 2, borderColor: colors.bad },
  fixed: { borderColor: 'transparent' },
});
