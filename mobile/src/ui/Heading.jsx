// A section's title, with room for an action or a figure at its end.
import { StyleSheet, View } from 'react-native';
import { space } from '../theme.js';
import { layout } from './layout.js';
import { Text } from './Text.jsx';

export function Heading({ children, end }) {
  return (
    <View style={[styles.heading, !end && styles.alone]}>
      <Text kind="heading" role="heading" aria-level={2} style={layout.shrink}>
        {children}
      </Text>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  alone: { marginTop: space.xs },
});
