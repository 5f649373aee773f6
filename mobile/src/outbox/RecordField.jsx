// One field of an unsent record or a draft. Marks and grades keep to one column, however long the names.
import { StyleSheet, View } from 'react-native';
import { space } from '../theme.js';
import { textRoom } from '../ui/largeText.js';
import { layout } from '../ui/layout.js';
import { Text } from '../ui/Text.jsx';
import { isProse } from './wording.js';

export function RecordField({ label, value }) {
  return (
    <View accessible style={styles.field}>
      <Text color="quiet" style={styles.label}>
        {label}
      </Text>
      <Text kind={isProse(value) ? 'body' : 'strong'} selectable style={layout.shrink}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(110) },
});
