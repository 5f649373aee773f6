// A form's curriculum skills. It is absent where the component has none and the record holds none.
import { useState } from 'react';
import { useTexts } from '../i18n/useTexts.js';
import { Button } from '../ui/Button.jsx';
import { Labelled } from '../ui/Field.jsx';
import { Text } from '../ui/Text.jsx';
import { skillsOfCodes } from './search.js';
import { SkillsDialog } from './SkillsDialog.jsx';

export const offersSkills = (component, codes, readOnly) =>
  codes.length > 0 || (!readOnly && component.skills.length > 0);

/** `onChange` takes the next array of codes. */
export function SkillsField({ classroom: { component }, codes, readOnly = false, onChange }) {
  const { t } = useTexts();
  const [open, setOpen] = useState(false);
  if (!open && !offersSkills(component, codes, readOnly)) return null;
  return (
    <Labelled label={t('reuse.skills.title')}>
      {skillsOfCodes(component, codes).map(({ code, text }) => (
        <Text key={code} kind="small">
          <Text kind="label">{code}</Text> {text ?? t('reuse.skills.unlisted')}
        </Text>
      ))}
      {!readOnly && (
        <Button
          look="outline"
          icon="bullseye-arrow"
          label={t('reuse.skills.choose')}
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <SkillsDialog
          component={component}
          codes={codes}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
