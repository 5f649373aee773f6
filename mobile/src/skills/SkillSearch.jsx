// The field that narrows a list of skills.
import { useTexts } from '../i18n/useTexts.js';
import { TextField } from '../ui/Field.jsx';

export function SkillSearch({ query, onChange, ...field }) {
  const { t } = useTexts();
  return (
    <TextField
      label={t('reuse.skills.search')}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...field}
    />
  );
}
