// Headline numbers, two to a line, each under its name.
import { StyleSheet, View } from 'react-native';
import { space } from '../theme.js';
import { Card } from './Card.jsx';
import { textRoom } from './largeText.js';
import { layout } from './layout.js';
import { Text } from './Text.jsx';

export function Figures({ children }) {
  return <View style={[layout.wrap, styles.figures]}>{children}</View>;
}

/** With no `value` yet it keeps its size, so that nothing moves when the number comes. */
export function Figure({ label, value }) {
  return (
    <Card accessible aria-busy={!value} style={[layout.half, styles.figure]}>
      <Text kind="small">{label}</Text>
      <Text kind="figure">{value ?? '\u00a0'}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'stretch' },
  // With large text they go one to a line, or 100,0% would break into two numbers.
  figure: {
    minWidth: textRoom(96) + 2 * space.lg + 2,
    justifyContent: 'space-between',
    gap: 0,
    paddingVertical: space.md,
  },
});
