// A line in a card: a title, a detail under it, and something at its end. With onPress it leads somewhere.
import { StyleSheet, View } from 'react-native';
import { space } from '../theme.js';
import { Icon } from './Icon.jsx';
import { textRoom } from './largeText.js';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

export function Row({ icon, iconColor, title, detail, end, children, chevron = !end, onPress, ...props }) {
  const content = (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.middle}>
        <View style={styles.texts}>
          <Text kind="strong">{title}</Text>
          {detail ? <Text kind="small">{detail}</Text> : null}
          {children}
        </View>
        {end}
      </View>
      {onPress && chevron && <Icon name="chevron-right" color="quiet" />}
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable onPress={onPress} {...props}>
      {content}
    </Touchable>
  );
}

const CHOICE_ICONS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
};

/** A row that is ticked on and off, or, with `role="radio"`, one choice among its neighbours. */
export function ChoiceRow({ role = 'checkbox', checked, ...props }) {
  return (
    <Row
      role={role}
      aria-checked={checked}
      icon={CHOICE_ICONS[role][Number(checked)]}
      chevron={false}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  // What is at the end drops under the texts where it would squeeze them.
  middle: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(140), gap: 2 },
});
