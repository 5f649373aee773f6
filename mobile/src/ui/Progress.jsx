// A thin bar for how far something has come. Without `total` it only shows that work goes on.
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { colors, corners } from '../theme.js';

const widthOf = (percent) => ({ width: `${percent}%` });

export function Progress({ label, done, total }) {
  if (total === undefined) {
    return (
      <View style={styles.bar}>
        <ProgressBar aria-label={label} indeterminate style={styles.bar} />
      </View>
    );
  }
  // Paper's bar would measure itself and animate, in every row of a list and at every grade typed.
  const percent = total ? Math.round((100 * done) / total) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View style={[styles.done, widthOf(percent)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: corners.round,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  done: { flex: 1, backgroundColor: colors.navy },
});
