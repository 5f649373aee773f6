// A row or a tile that is one button, and ripples when pressed.
import { TouchableRipple } from 'react-native-paper';
import { colors } from '../theme.js';

export function Touchable({ children, ...props }) {
  return (
    // Left to itself, Paper works both colours out again for every row.
    <TouchableRipple role="button" rippleColor={colors.ripple} underlayColor={colors.ripple} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
