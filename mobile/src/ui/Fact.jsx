// A name and its value, as one line of a RowCard. A long value drops under its name.
import { StyleSheet, View } from 'react-native';
import { space } from '../theme.js';
import { layout } from './layout.js';
import { Text } from './Text.jsx';

export function Fact({ label, value, kind = 'strong', style, labelStyle }) {
  return (
    <View accessible style={[styles.fact, style]}>
      <Text color="quiet" style={[layout.shrink, labelStyle]}>
        {label}
      </Text>
      <Text kind={kind} selectable style={layout.shrink}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
