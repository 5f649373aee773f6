// The few arrangements that most screens need.
import { StyleSheet } from 'react-native';
import { sizes, space } from '../theme.js';

const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' };

export const layout = StyleSheet.create({
  // On a tablet, content keeps a readable width.
  column,
  page: { ...column, padding: space.lg },
  stack: { gap: space.md },
  tight: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  // Two to a line inside `wrap`, one where that would be too narrow.
  half: { flexGrow: 1, flexBasis: '40%', minWidth: 130 },
});
