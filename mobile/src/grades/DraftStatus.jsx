// Says in a form's Footer that her typing is kept.
import { StyleSheet } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { Text } from '../ui/Text.jsx';

export function DraftStatus({ draft }) {
  const { t } = useTexts();
  return (
    <Text kind="small" maxFontSizeMultiplier={1.15} style={styles.status}>
      {draft.status === 'kept' ? t('common.draft.kept') : ''}
    </Text>
  );
}

// Its width does not depend on its words, so Next stays under her thumb when they appear.
const styles = StyleSheet.create({ status: { flexGrow: 1, flexBasis: 72 } });
