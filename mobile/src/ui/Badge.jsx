// A small state pill. It always has words, so colour is never the only sign.
import { StyleSheet, View } from 'react-native';
import { corners, space } from '../theme.js';
import { grounds } from './grounds.js';
import { Icon } from './Icon.jsx';
import { layout } from './layout.js';
import { Text } from './Text.jsx';

export function Badge({ tone = 'quiet', icon, label }) {
  return (
    <View style={[styles.badge, grounds[tone]]}>
      {icon && <Icon name={icon} color={tone} size={15} />}
      <Text kind="tag" color={tone} maxFontSizeMultiplier={1.4} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corners.card,
  },
});
