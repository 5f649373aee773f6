// Asks for the one grade or concept that goes to everyone still without a result.
import { isNumeric, parseGrade } from '@caderneta/core';
import { useRef, useState } from 'react';
import { scaleText } from '../classes/wording.js';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { Dialog } from '../ui/Dialog.jsx';
import { Labelled } from '../ui/Field.jsx';
import { ConceptPicker } from './ConceptPicker.jsx';
import { GradeInput, useTypedGrade } from './GradeInput.jsx';

export function FillDialog({ rule, count, onFill, onClose }) {
  const { t } = useTexts();
  const field = useRef(null);
  const [text, setText] = useState('');
  const ready = parseGrade(rule, text).value != null;
  function fill() {
    if (!ready) return;
    onClose();
    onFill(text);
  }
  return (
    <Dialog
      title={t('grades.fill.title')}
      text={t('grades.fill.text', { count })}
      actions={[{ label: t('grades.fill.confirm'), disabled: !ready, onPress: fill }]}
      onShow={() => field.current?.focus()}
      onClose={onClose}
    >
      {isNumeric(rule) ? (
        <GradeField ref={field} rule={rule} text={text} onChange={setText} onSubmit={fill} />
      ) : (
        <ConceptPicker rule={rule} label={t('grades.fill.concept')} value={text} onChange={setText} />
      )}
    </Dialog>
  );
}

function GradeField({ ref, rule, text, onChange, onSubmit }) {
  const texts = useTexts();
  const label = texts.t('grades.fill.numeric');
  const { error, input } = useTypedGrade(rule, text, onChange);
  return (
    <Labelled label={label} hint={scaleText(texts, rule)} error={error && problemText(texts, error, rule)}>
      <GradeInput {...input} ref={ref} label={label} onSubmitEditing={onSubmit} />
    </Labelled>
  );
}
