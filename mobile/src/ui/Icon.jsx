// A MaterialCommunityIcons glyph. It is decoration: the words beside it, or a label, carry the meaning.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors } from '../theme.js';

export function Icon({ name, color = 'navy', size = 22 }) {
  return <MaterialCommunityIcons name={name} color={colors[color]} size={size} aria-hidden />;
}
