// Next, for the Footer above the keypad. iOS's decimal pad has no return key of its own.
import { useWindowDimensions } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { Button } from '../ui/Button.jsx';
import { textRoom } from '../ui/largeText.js';
import { layout } from '../ui/layout.js';

// Any narrower, the icon would push Save to a second line, and the keypad leaves no room for one.
const WIDTH_WITH_ICON = textRoom(310);

export function NextButton({ chain }) {
  const { t } = useTexts();
  const { width } = useWindowDimensions();
  return (
    <Button
      pinned
      look="outline"
      icon={width >= WIDTH_WITH_ICON && 'arrow-down'}
      label={t('grades.next')}
      onPress={chain.next}
      style={layout.grow}
    />
  );
}
