// One field of an unsent record or a draft. Marks and grades keep to one column, however long the names.
import { StyleSheet } from 'react-native';
import { space } from '../theme.js';
import { Fact } from '../ui/Fact.jsx';
import { textRoom } from '../ui/largeText.js';
import { isProse } from './wording.js';

export function RecordField({ label, value }) {
  const kind = isProse(value) ? 'body' : 'strong';
  return <Fact label={label} value={value} kind={kind} style={styles.field} labelStyle={styles.label} />;
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', columnGap: space.md },
  label: { flexGrow: 1, flexBasis: textRoom(110) },
});
