// A thin bar for how far something has come. Without `total` it only shows that work goes on.
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { corners } from '../theme.js';

export function Progress({ label, done, total }) {
  return (
    <View style={styles.bar}>
      <ProgressBar
        aria-label={label}
        indeterminate={total === undefined}
        progress={total ? done / total : 0}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { alignSelf: 'stretch', height: 6, borderRadius: corners.round } });
