// The grid's column of names. A screen reader skips it, since every cell says whose it is.
import { displayName } from '@caderneta/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { colors, space } from '../theme.js';
import { layout } from '../ui/layout.js';
import { Text } from '../ui/Text.jsx';

// Beyond this, a name and two lessons no longer fit side by side on a small phone.
export const MAX_TEXT_SCALE = 1.4;

export function Corner() {
  const { t } = useTexts();
  return (
    <View aria-hidden style={styles.corner}>
      <Text kind="label" color="navy" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {t('common.student')}
      </Text>
    </View>
  );
}

export function Names({ students, from, to, size }) {
  const above = { paddingTop: from * size };
  return (
    <View aria-hidden style={above}>
      {students.slice(from, to).map((student) => (
        <Name key={student.id} student={student} size={size} />
      ))}
    </View>
  );
}

const Name = memo(function Name({ student, size }) {
  const tall = { height: size };
  return (
    <View style={[styles.name, tall]}>
      <Text kind="small" maxFontSizeMultiplier={1} style={styles.number}>
        {student.rollNumber}
      </Text>
      <Text
        kind="small"
        color="text"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={[layout.fill, styles.words]}
      >
        {displayName(student)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  corner: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: space.sm,
    paddingLeft: 30,
    backgroundColor: colors.navySoft,
  },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 2,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  number: { width: 30, paddingRight: 6, textAlign: 'right' },
  words: { lineHeight: 15 },
});
