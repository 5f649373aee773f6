// Buttons. Labels wrap instead of being cut, so they hold with large text.
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { colors, corners, sizes, space } from '../theme.js';
import { Icon } from './Icon.jsx';
import { pinnedText } from './largeText.js';
import { Text } from './Text.jsx';

const INKS = { solid: 'onNavy', gold: 'text', danger: 'onNavy', outline: 'navy', plain: 'navy' };

/** `look` is solid, gold (the one action that matters now), danger, outline or plain. `pinned` limits its text. */
export function Button({
  label,
  icon,
  look = 'solid',
  color,
  busy = false,
  disabled = false,
  pinned = false,
  style,
  ...props
}) {
  const ink = color ?? INKS[look];
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      style={({ pressed }) => [
        styles.button,
        styles[look],
        pressed && styles.pressed,
        disabled && styles.off,
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} size={20} />
      )}
      <Text kind="strong" color={ink} style={styles.label} {...(pinned && pinnedText)}>
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({ label, icon, color = 'navy', disabled = false, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.round, pressed && styles.roundPressed, disabled && styles.off]}
      {...props}
    >
      <Icon name={icon} color={color} size={24} />
    </Pressable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corners.control,
  },
  solid: { backgroundColor: colors.navy },
  gold: { backgroundColor: colors.gold },
  danger: { backgroundColor: colors.bad },
  outline: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    paddingHorizontal: space.md,
  },
  plain: { paddingHorizontal: space.sm },
  label: { flexShrink: 1, textAlign: 'center' },
  pressed: { opacity: 0.7 },
  off: { opacity: 0.45 },
  round: { ...centred, width: sizes.target, height: sizes.target, borderRadius: corners.round },
  roundPressed: { backgroundColor: 'rgba(128, 148, 178, 0.3)' },
});
