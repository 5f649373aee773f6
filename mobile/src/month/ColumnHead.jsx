// A lesson at the top of its column: its day, its slot, and how it stands.
import { weekdayOf } from '@caderneta/core';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { colors, space } from '../theme.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { MAX_TEXT_SCALE } from './Names.jsx';
import { lessonText } from './wording.js';

const ICONS = {
  changed: { name: 'pencil', color: 'onNavy' },
  rejected: { name: 'alert-circle', color: 'bad' },
  future: { name: 'clock-outline', color: 'quiet' },
  locked: { name: 'lock-outline', color: 'quiet' },
  recorded: { name: 'check-bold', color: 'good' },
  blank: { name: 'plus-circle-outline', color: 'waiting' },
};

export function stateOfColumn({ key, recorded, rejection, problem }, form) {
  if (form.lessons[key]) return 'changed';
  if (rejection) return 'rejected';
  if (problem) return problem.code === 'futureDate' ? 'future' : 'locked';
  return recorded ? 'recorded' : 'blank';
}

export const ColumnHead = memo(function ColumnHead({ column, state, size, onPress }) {
  const texts = useTexts();
  const { t } = texts;
  const wide = { width: size };
  const words = {
    color: state === 'recorded' ? 'navy' : ICONS[state].color,
    maxFontSizeMultiplier: MAX_TEXT_SCALE,
  };
  return (
    <Pressable
      role="button"
      aria-label={`${lessonText(texts, column)}: ${t(`month.state.${state}`)}`}
      accessibilityHint={state === 'blank' ? t('attendance.allPresent') : undefined}
      onPress={() => onPress(column)}
      style={({ pressed }) => [styles.head, wide, styles[state], pressed && styles.pressed]}
    >
      <Text kind="tag" {...words}>
        {t(`locale.weekdaysShort.${weekdayOf(column.date)}`)}
      </Text>
      <Text kind="heading" {...words}>
        {column.date.slice(8)}
      </Text>
      <View style={styles.slot}>
        <Text kind="tag" {...words}>
          {t('month.slot', { slot: column.slot })}
        </Text>
        <Icon {...ICONS[state]} size={13} />
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  head: { alignItems: 'center', paddingVertical: space.xs, borderRightWidth: 1, borderColor: colors.card },
  slot: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  blank: { backgroundColor: colors.waitingSoft },
  changed: { backgroundColor: colors.navy },
  pressed: { opacity: 0.6 },
});
