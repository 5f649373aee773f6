// Why a record was rejected, as a line in its row.
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { Text } from '../ui/Text.jsx';

export function RejectionLine({ rejection, rule }) {
  const texts = useTexts();
  return (
    <Text kind="small" color="bad">
      {problemText(texts, rejection, rule)}
    </Text>
  );
}
