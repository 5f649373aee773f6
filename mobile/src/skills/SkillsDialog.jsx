// Ticks the skills of a lesson or an assessment. Each tick goes to the form at once, so closing loses nothing.
import { LIMITS } from '@caderneta/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { space } from '../theme.js';
import { Button } from '../ui/Button.jsx';
import { Dialog } from '../ui/Dialog.jsx';
import { ChoiceRow, Row } from '../ui/Row.jsx';
import { searchSkills, skillsOfCodes, skillsToOffer } from './search.js';
import { SkillSearch } from './SkillSearch.jsx';

// A component can list hundreds.
const FIRST_ROWS = 20;

export function SkillsDialog({ component, codes, readOnly, onChange, onClose }) {
  const { t } = useTexts();
  return (
    <Dialog flush title={t('reuse.skills.title')} closeLabel={t('common.done')} onClose={onClose}>
      {readOnly ? (
        skillsOfCodes(component, codes).map(({ code, text }) => (
          <Row key={code} title={code} detail={text ?? t('reuse.skills.unlisted')} />
        ))
      ) : (
        <Choices component={component} codes={codes} onChange={onChange} />
      )}
    </Dialog>
  );
}

function Choices({ component, codes, onChange }) {
  const { t } = useTexts();
  // Fixed at opening: no row moves under her finger, and an unlisted code can be ticked again.
  const [offered] = useState(() => skillsToOffer(component, codes));
  const [limit, setLimit] = useState(codes.length + FIRST_ROWS);
  const [query, setQuery] = useState('');
  const found = searchSkills(offered, query);
  const full = codes.length >= LIMITS.skills;

  function toggle(code) {
    if (codes.includes(code)) onChange(codes.filter((each) => each !== code));
    else if (!full) onChange([...codes, code]);
  }

  return (
    <>
      <SkillSearch
        query={query}
        onChange={setQuery}
        corner={codes.length > 0 && t('reuse.skills.ticked', { count: codes.length })}
        hint={found.length === 0 && t('reuse.skills.notFound')}
        error={full && t('reuse.skills.full', { max: LIMITS.skills })}
        style={styles.search}
      />
      {found.slice(0, limit).map(({ code, text }) => (
        <ChoiceRow
          key={code}
          title={code}
          detail={text ?? t('reuse.skills.unlisted')}
          checked={codes.includes(code)}
          onPress={() => toggle(code)}
        />
      ))}
      {found.length > limit && (
        <Button
          look="plain"
          label={t('common.showAll', { count: found.length })}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
