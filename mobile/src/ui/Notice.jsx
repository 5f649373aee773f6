// A tinted message: what happened and, through its buttons, what she can do.
import { StyleSheet, View } from 'react-native';
import { corners, space } from '../theme.js';
import { Button } from './Button.jsx';
import { grounds } from './grounds.js';
import { Icon } from './Icon.jsx';
import { pinnedText } from './largeText.js';
import { layout } from './layout.js';
import { Text } from './Text.jsx';

const ICONS = {
  good: 'check-circle-outline',
  waiting: 'alert-outline',
  bad: 'alert-circle-outline',
  navy: 'information-outline',
};

/** `actions` are Button props; false ones are left out. `pinned` makes it a bar along the screen's edge. */
export function Notice({ tone = 'waiting', icon, title, text, actions = [], pinned = false }) {
  const buttons = actions.filter(Boolean);
  const words = { color: tone, ...(pinned && pinnedText) };
  return (
    <View style={[!pinned && styles.notice, grounds[tone]]}>
      <View
        style={[styles.message, pinned && [layout.column, styles.inBar]]}
        role={tone === 'bad' ? 'alert' : 'status'}
        aria-live="polite"
      >
        <Icon name={icon ?? ICONS[tone]} color={tone} size={20} />
        <View style={layout.fill}>
          {title ? (
            <Text kind="label" {...words}>
              {title}
            </Text>
          ) : null}
          <Text kind="small" {...words}>
            {text}
          </Text>
        </View>
      </View>
      {buttons.length > 0 && (
        <View style={[styles.actions, pinned && layout.column]}>
          {buttons.map((button) => (
            <Button key={button.label} look="plain" color={tone} pinned={pinned} {...button} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: corners.card },
  message: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  inBar: { paddingHorizontal: space.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -space.md,
    paddingHorizontal: space.sm,
  },
});
