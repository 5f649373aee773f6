// All text: a `kind` from the type scale and a `color` from the palette, both by name.
import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, typeScale } from '../theme.js';

export function Text({ kind = 'body', color, style, ...props }) {
  const ink = inks[color ?? (kind === 'small' ? 'quiet' : 'text')];
  return <NativeText maxFontSizeMultiplier={2} style={[kinds[kind], ink, style]} {...props} />;
}

const kinds = StyleSheet.create(typeScale);
export const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
