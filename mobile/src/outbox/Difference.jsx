// One field of a conflict: hers beside the one that stood, or over it where words would be squeezed.
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { corners, space } from '../theme.js';
import { grounds } from '../ui/grounds.js';
import { textRoom } from '../ui/largeText.js';
import { Text } from '../ui/Text.jsx';
import { isProse } from './wording.js';

export function Difference({ label, mine, theirs }) {
  const { t } = useTexts();
  const wide = isProse(mine) || isProse(theirs);
  return (
    <View style={styles.difference}>
      <Text kind="strong">{label}</Text>
      <View style={styles.sides}>
        <Side tone="waiting" label={t('outbox.conflict.mine')} value={mine} wide={wide} />
        <Side tone="navy" label={t('outbox.conflict.theirs')} value={theirs} wide={wide} />
      </View>
    </View>
  );
}

function Side({ tone, label, value, wide }) {
  return (
    <View accessible style={[styles.side, wide && styles.wide, grounds[tone]]}>
      <Text kind="tag" color={tone}>
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  difference: { gap: space.sm, padding: space.md },
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  side: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textRoom(110),
    gap: 2,
    padding: space.sm,
    borderRadius: corners.control,
  },
  wide: { flexBasis: '100%' },
});
