// One class in the day. The whole row is one button, also where it wears the gold one.
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { openClass } from '../links.js';
import { colors, corners, sizes, space } from '../theme.js';
import { Icon } from '../ui/Icon.jsx';
import { textRoom } from '../ui/largeText.js';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';
import { stateOf, visitText } from './wording.js';

const SIGNS = {
  done: { name: 'check-circle', color: 'good' },
  partlyDone: { name: 'circle-half-full', color: 'waiting' },
  missed: { name: 'clock-alert-outline', color: 'waiting' },
  drafted: { name: 'file-restore-outline', color: 'waiting' },
  rejected: { name: 'alert-circle-outline', color: 'bad' },
  closed: { name: 'lock-outline', color: 'quiet' },
  open: { name: 'chevron-right', color: 'quiet' },
};

/** `when` is set on the one visit whose roll call is due. */
export function VisitRow({ visit, date, past, when }) {
  const texts = useTexts();
  const state = stateOf(visit, past);
  const open = () => openClass(visit.classId, 'roll-call', { date, slots: visit.opens.join(',') });
  return (
    <Touchable onPress={open} style={[styles.row, when && styles.wrapping]}>
      <View style={styles.texts}>
        <Text kind="strong">{visit.name}</Text>
        <Text kind="small">{visitText(texts, visit, state, when)}</Text>
      </View>
      {when ? (
        <View style={styles.due}>
          <Text kind="strong" maxFontSizeMultiplier={1.4} style={styles.dueLabel}>
            {texts.t('attendance.take')}
          </Text>
        </View>
      ) : (
        <Icon {...SIGNS[state]} size={24} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // As tall with the button as without, and with a second line of detail, so that a save moves no row.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 74,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  // With large text the button drops under the words, instead of squeezing them to one a line.
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(112), gap: 2 },
  due: {
    justifyContent: 'center',
    minHeight: sizes.target,
    maxWidth: '100%',
    marginRight: -6,
    paddingHorizontal: space.md,
    borderRadius: corners.control,
    backgroundColor: colors.gold,
  },
  dueLabel: { textAlign: 'center' },
});
