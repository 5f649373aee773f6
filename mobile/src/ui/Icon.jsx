// A MaterialCommunityIcons glyph. It is decoration: the words beside it, or a label, carry the meaning.
// Root has loaded the font, so this is plain text: the library's component would check for it at every icon.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, Text } from 'react-native';
import { inks } from './Text.jsx';

const sized = (fontSize) => ({ fontSize });

export function Icon({ name, color = 'navy', size = 22 }) {
  const { glyphMap } = MaterialCommunityIcons;
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.icon, inks[color], sized(size)]}>
      {String.fromCodePoint(glyphMap[name] ?? glyphMap.blank)}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: 'none' },
});
