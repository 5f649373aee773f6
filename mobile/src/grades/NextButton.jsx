// Next, for the Footer above the keypad. iOS's decimal pad has no return key of its own.
import { useTexts } from '../i18n/useTexts.js';
import { Button } from '../ui/Button.jsx';

export function NextButton({ chain, style }) {
  const { t } = useTexts();
  return (
    <Button look="outline" icon="arrow-down" label={t('grades.next')} onPress={chain.next} style={style} />
  );
}
