// One student's period: the grades and their arithmetic, the recovery grade, and the override with its note.
import { allowsRecovery, displayName, isComputed, isNumeric, LIMITS, maxLengthFor } from '@caderneta/core';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { scaleText } from '../classes/wording.js';
import { StorageNotice } from '../data/DraftNotices.jsx';
import { ConceptPicker } from '../grades/ConceptPicker.jsx';
import { GradeInput, useTypedGrade } from '../grades/GradeInput.jsx';
import { dotted } from '../i18n/format.js';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { Badge } from '../ui/Badge.jsx';
import { Dialog } from '../ui/Dialog.jsx';
import { TextField } from '../ui/Field.jsx';
import { textRoom } from '../ui/largeText.js';
import { layout } from '../ui/layout.js';
import { Text } from '../ui/Text.jsx';
import { fieldsOf, outcomeOf } from './form.js';
import { StandingGrades } from './StandingGrades.jsx';
import { StandingNotices } from './StandingNotices.jsx';
import { StateBadge } from './StateBadge.jsx';
import { briefValue, flagsOf } from './wording.js';
import { Term } from './Working.jsx';

function GradeField({ label, hint, rule, text, onChange }) {
  const texts = useTexts();
  const { error, input } = useTypedGrade(rule, text, onChange);
  return (
    <View style={layout.wrap}>
      <View style={styles.name}>
        <Text>{label}</Text>
        <Text kind="small" color={error ? 'bad' : 'quiet'} aria-live="polite">
          {error ? problemText(texts, error, rule) : hint}
        </Text>
      </View>
      <GradeInput {...input} label={label} />
    </View>
  );
}

/** Her own result, where nothing is computed. */
function EntryField({ rule, text, onChange }) {
  const texts = useTexts();
  const field = { rule, label: texts.t('periods.value.entry'), onChange };
  return isNumeric(rule) ? (
    <GradeField {...field} hint={scaleText(texts, rule)} text={text} />
  ) : (
    <ConceptPicker {...field} value={text} />
  );
}

export function StandingDialog({ sheet, row, typed, draft, onType, onKeep, onUndo, onSave, onClose }) {
  const texts = useTexts();
  const { t, format } = texts;
  const noteField = useRef(null);
  const { rule } = sheet.classroom;
  const readOnly = sheet.period.closed;
  const [tried, setTried] = useState(Boolean(typed));
  const fields = { ...fieldsOf(format, rule, row.standing), ...typed };
  const { standing, problems } = outcomeOf(sheet, row, typed);
  const gradeField = (name, detail) =>
    readOnly ? (
      fields[name] !== '' && <Term name={t(`periods.value.${name}`)} detail={detail} value={fields[name]} />
    ) : (
      <GradeField
        label={t(`periods.value.${name}`)}
        hint={t(`periods.hint.${isComputed(rule) ? name : 'entryCounts'}`)}
        rule={rule}
        text={fields[name]}
        onChange={(text) => onType({ [name]: text })}
      />
    );

  function save() {
    setTried(true);
    if (!problems) onSave();
    else if (standing) noteField.current?.focus();
  }

  return (
    <Dialog
      title={displayName(row.standing.student)}
      closeLabel={t('common.close')}
      actions={[
        typed && { look: 'plain', label: t('common.undo'), onPress: onUndo },
        typed && { label: t('common.save'), onPress: save },
      ]}
      onClose={onClose}
    >
      <View style={layout.wrap}>
        <StateBadge state={row.state} />
        {flagsOf(texts, row.standing).map((flag) => (
          <Badge key={flag.name} {...flag} />
        ))}
      </View>
      <StandingNotices sheet={sheet} row={row} typed={typed} onKeep={onKeep} />
      <StandingGrades rule={rule} standing={row.standing} />
      {isComputed(rule) && (
        <Term
          name={t('periods.value.computed')}
          value={format.grade(rule, (standing ?? row.standing).computed)}
        />
      )}
      {(allowsRecovery(rule) || fields.recovery !== '') && gradeField('recovery')}
      {isComputed(rule) && gradeField('override', fields.note)}
      {isComputed(rule) && !readOnly && fields.override !== '' && (
        <TextField
          ref={noteField}
          label={t('periods.note')}
          value={fields.note}
          error={tried && problems?.note && problemText(texts, problems.note)}
          maxLength={maxLengthFor(fields.note, LIMITS.textLength)}
          corner={t('periods.required')}
          inputStyle={styles.note}
          multiline
          onChangeText={(note) => onType({ note })}
        />
      )}
      {!isComputed(rule) && !readOnly && (
        <EntryField rule={rule} text={fields.override} onChange={(override) => onType({ override })} />
      )}
      <Term
        total
        name={t('periods.result')}
        detail={dotted(
          isComputed(rule) && standing?.source && t(`periods.source.${standing.source}`),
          typed && t('periods.unsaved'),
        )}
        value={briefValue(texts, rule, standing?.value)}
        color={standing?.belowPass ? 'bad' : 'text'}
      />
      {problems?.record && (
        <Text color="bad" role="alert">
          {problemText(texts, problems.record, rule)}
        </Text>
      )}
      <StorageNotice draft={draft} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexBasis: textRoom(100) },
  note: { minHeight: 64 },
});
