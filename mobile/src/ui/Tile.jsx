// A large button in a grid of two columns, as on a class's home.
import { StyleSheet } from 'react-native';
import { colors, corners, space } from '../theme.js';
import { Icon } from './Icon.jsx';
import { layout } from './layout.js';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** `stacked` puts the icon over the label, for where the two do not fit side by side. */
export function Tile({ icon, label, stacked = false, onPress }) {
  return (
    <Touchable borderless onPress={onPress} style={[styles.tile, stacked && styles.stacked]}>
      <Icon name={icon} />
      <Text kind="strong" style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 60,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: corners.card,
    backgroundColor: colors.card,
  },
  stacked: { flexDirection: 'column', gap: 2, padding: space.sm },
});
