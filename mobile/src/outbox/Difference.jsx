// One field of a conflict: hers beside the one that stood.
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { corners, space } from '../theme.js';
import { grounds } from '../ui/grounds.js';
import { Text } from '../ui/Text.jsx';

export function Difference({ label, mine, theirs }) {
  const { t } = useTexts();
  return (
    <View style={styles.difference}>
      <Text kind="strong">{label}</Text>
      <View style={styles.sides}>
        <Side tone="waiting" label={t('outbox.conflict.mine')} value={mine} />
        <Side tone="navy" label={t('outbox.conflict.theirs')} value={theirs} />
      </View>
    </View>
  );
}

function Side({ tone, label, value }) {
  return (
    <View accessible style={[styles.side, grounds[tone]]}>
      <Text kind="tag" color={tone}>
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  difference: { gap: space.sm, padding: space.md },
  sides: { flexDirection: 'row', gap: space.sm },
  side: { flex: 1, gap: 2, padding: space.sm, borderRadius: corners.control },
});
