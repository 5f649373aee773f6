// Why a record was rejected, as a line in its row.
import { dotted } from '../i18n/format.js';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { Text } from '../ui/Text.jsx';
import { rejectionTitle } from './wording.js';

export function RejectionLine({ rejection, rule }) {
  const texts = useTexts();
  return (
    <Text kind="small" color="bad">
      {dotted(rejection.deletion && rejectionTitle(texts, rejection), problemText(texts, rejection, rule))}
    </Text>
  );
}
