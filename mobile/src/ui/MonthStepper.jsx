// A month's name between two arrows.
import { addDays } from '@caderneta/core';
import { StyleSheet, View } from 'react-native';
import { capitalised } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { IconButton } from './Button.jsx';
import { pinnedText } from './largeText.js';
import { layout } from './layout.js';
import { Text } from './Text.jsx';

/** `month` is YYYY-MM. The arrows stop at the months of the dates `from` and `to`. */
export function MonthStepper({ month, from, to, onChange }) {
  const { t, format } = useTexts();
  const step = (days) => onChange(addDays(`${month}-01`, days).slice(0, 7));
  return (
    <View style={layout.line}>
      <IconButton
        icon="chevron-left"
        label={t('common.previousMonth')}
        disabled={month <= from.slice(0, 7)}
        onPress={() => step(-1)}
      />
      <Text kind="heading" aria-live="polite" style={styles.name} {...pinnedText}>
        {capitalised(format.month(month))}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('common.nextMonth')}
        disabled={month >= to.slice(0, 7)}
        onPress={() => step(31)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ name: { flex: 1, textAlign: 'center' } });
