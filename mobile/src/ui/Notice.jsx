// A tinted message: what happened and, through its buttons, what she can do.
import { StyleSheet, View } from 'react-native';
import { corners, space } from '../theme.js';
import { Button } from './Button.jsx';
import { grounds } from './grounds.js';
import { Icon } from './Icon.jsx';
import { layout } from './layout.js';
import { Text } from './Text.jsx';

const ICONS = {
  good: 'check-circle-outline',
  waiting: 'alert-outline',
  bad: 'alert-circle-outline',
  navy: 'information-outline',
};

/** `actions` are Button props; false ones are left out. */
export function Notice({ tone = 'waiting', icon, title, text, actions = [] }) {
  const buttons = actions.filter(Boolean);
  return (
    <View style={[styles.notice, grounds[tone]]}>
      <View style={styles.message} role={tone === 'bad' ? 'alert' : 'status'} aria-live="polite">
        <Icon name={icon ?? ICONS[tone]} color={tone} size={20} />
        <View style={layout.fill}>
          {title ? (
            <Text kind="label" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text kind="small" color={tone}>
            {text}
          </Text>
        </View>
      </View>
      {buttons.length > 0 && (
        <View style={styles.actions}>
          {buttons.map((button) => (
            <Button key={button.label} look="plain" color={tone} {...button} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: corners.card },
  message: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -space.md,
    paddingHorizontal: space.sm,
  },
});
