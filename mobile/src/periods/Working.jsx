// The numbers behind a result, laid out as on paper: each one with its name, and then the arithmetic.
import { StyleSheet, View } from 'react-native';
import { colors, corners, space } from '../theme.js';
import { textRoom } from '../ui/largeText.js';
import { layout } from '../ui/layout.js';
import { Text } from '../ui/Text.jsx';

export function Term({ name, detail, value, color, total = false }) {
  return (
    <View accessible style={[layout.wrap, styles.term]}>
      <View style={styles.name}>
        <Text kind={total ? 'strong' : 'body'}>{name}</Text>
        {detail ? <Text kind="small">{detail}</Text> : null}
      </View>
      <Text kind={total ? 'figure' : 'strong'} color={color} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

/** The first of `lines` is the arithmetic, and the rest remark on it; false ones are left out. */
export function Working({ title, lines: [arithmetic, ...remarks] }) {
  return (
    <View accessible style={styles.box}>
      <Text kind="label" color="quiet">
        {title}
      </Text>
      <Text kind="strong">{arithmetic}</Text>
      {remarks.filter(Boolean).map((remark) => (
        <Text key={remark} kind="small">
          {remark}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  term: { rowGap: 0 },
  // The value drops under the name where either would break mid-word.
  name: { flexGrow: 1, flexBasis: '50%', minWidth: textRoom(115) },
  value: { maxWidth: '100%', marginLeft: 'auto' },
  box: { gap: space.xs, padding: space.md, borderRadius: corners.control, backgroundColor: colors.page },
});
