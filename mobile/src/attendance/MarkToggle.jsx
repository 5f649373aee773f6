// Present, Absent and Justified, as a radio group: one tap for each mark.
import { MARKS } from '@caderneta/core';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { colors, corners, fonts, sizes } from '../theme.js';

export function MarkToggle({ label, mark, disabled = false, onMark }) {
  const { t } = useTexts();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {MARKS.map((each) => (
        <Pressable
          key={each}
          role="radio"
          aria-label={t(`attendance.mark.${each}`)}
          aria-checked={each === mark}
          // A phone's screen reader does not say the group's name with each choice.
          accessibilityHint={label}
          disabled={disabled}
          onPress={() => onMark(each)}
          style={targetStyle}
        >
          <Text
            allowFontScaling={false}
            style={[styles.box, each === mark ? markLooks[each] : disabled && styles.off]}
          >
            {t(`attendance.letter.${each}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

export const markLooks = StyleSheet.create({
  present: { color: colors.good, backgroundColor: colors.goodSoft, borderColor: colors.good },
  absent: { color: colors.onNavy, backgroundColor: colors.bad, borderColor: colors.bad },
  justified: { color: colors.text, backgroundColor: colors.gold, borderColor: colors.gold },
});

const targetStyle = ({ pressed }) => [styles.target, pressed && styles.pressed];

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  target: { width: sizes.target, paddingHorizontal: 2 },
  pressed: { opacity: 0.6 },
  box: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corners.control,
    color: colors.quiet,
    fontFamily: fonts.bold,
    fontSize: 16,
    lineHeight: sizes.target - 2,
    textAlign: 'center',
    userSelect: 'none',
  },
  off: { borderColor: 'transparent' },
});
