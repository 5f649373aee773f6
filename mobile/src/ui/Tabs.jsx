// A line of tabs, such as a class's periods. It wraps, so that no tab hides off the edge.
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, corners, sizes, space } from '../theme.js';
import { Icon } from './Icon.jsx';
import { layout } from './layout.js';
import { Text } from './Text.jsx';

/** `options` are `{ value, label, icon? }`. */
export function Tabs({ label, value, options, onChange }) {
  const tabs = options.map((option) => {
    const selected = option.value === value;
    const ink = selected ? 'onNavy' : 'navy';
    return (
      <Pressable
        key={option.value}
        role="tab"
        aria-selected={selected}
        onPress={() => onChange(option.value)}
        style={({ pressed }) => [styles.tab, pressed && styles.pressed, selected && styles.selected]}
      >
        {option.icon && <Icon name={option.icon} color={ink} size={14} />}
        <Text kind="label" color={ink} style={layout.shrink}>
          {option.label}
        </Text>
      </Pressable>
    );
  });
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {tabs.length === 4 ? (
        // Two and two, rather than three and one.
        <>
          <View style={styles.pair}>{tabs.slice(0, 2)}</View>
          <View style={styles.pair}>{tabs.slice(2)}</View>
        </>
      ) : (
        tabs
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: corners.card,
    backgroundColor: colors.card,
  },
  pair: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    borderRadius: corners.control,
  },
  pressed: { backgroundColor: colors.navySoft },
  selected: { backgroundColor: colors.navy },
});
