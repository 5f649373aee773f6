// Finds a student in any of her classes.
import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '../../src/i18n/useTexts.js';
import { SearchResults } from '../../src/students/SearchResults.jsx';
import { TextField } from '../../src/ui/Field.jsx';
import { layout } from '../../src/ui/layout.js';
import { Screen } from '../../src/ui/Screen.jsx';

export default function Search() {
  const { t } = useTexts();
  const [typed, setTyped] = useState('');
  // A letter shows at once, and the list follows.
  const query = useDeferredValue(typed);
  return (
    <Screen title={t('students.search.title')}>
      <TextField
        label={t('students.search.name')}
        value={typed}
        onChangeText={setTyped}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        style={[layout.page, styles.field]}
      />
      <SearchResults query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingBottom: 0 } });
