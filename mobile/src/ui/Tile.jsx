// A large button in a grid of two columns, as on a class's home.
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, corners, space } from '../theme.js';
import { Icon } from './Icon.jsx';
import { layout } from './layout.js';
import { Text } from './Text.jsx';

export function Tile({ icon, label, onPress }) {
  return (
    <TouchableRipple borderless role="button" onPress={onPress} style={styles.tile}>
      <>
        <Icon name={icon} />
        <Text kind="strong" style={layout.shrink}>
          {label}
        </Text>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  // A tile whose label is too long for half the width takes the whole line.
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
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
});
