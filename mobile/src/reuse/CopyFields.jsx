// The date, instrument and weight of one copy, each with what is wrong with it in that class.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SchoolDayDialog } from '../classes/SchoolDayDialog.jsx';
import { useClassroom } from '../data/reads.js';
import { DASH } from '../i18n/format.js';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { space } from '../theme.js';
import { Button } from '../ui/Button.jsx';
import { Labelled, TextField } from '../ui/Field.jsx';
import { Select } from '../ui/Select.jsx';

/** Without `all`, only the fields that do not fit show. */
export function CopyFields({ copy: { target, data, problems }, all, mend, onChange }) {
  const texts = useTexts();
  const { t, format } = texts;
  const [picking, setPicking] = useState(false);
  const { instruments, weighted } = target.rule;
  const errorOf = (field) => problems[field] && problemText(texts, problems[field]);
  const withDate = all || problems.date;
  const withInstrument = instruments.length > 0 && (all || problems.instrument);
  // The weight's field must not vanish at the first digit that fits.
  const withWeight = weighted && (all || problems.weight || mend?.weight !== undefined);
  if (!withDate && !withInstrument && !withWeight) return null;

  return (
    <View style={styles.fields}>
      {withDate && (
        <Labelled label={t('common.date')} error={errorOf('date')}>
          <Button
            look="outline"
            icon="calendar"
            label={format.weekdayAndDay(data.date)}
            aria-label={`${t('common.date')}: ${format.weekdayAndDay(data.date)}`}
            onPress={() => setPicking(true)}
          />
        </Labelled>
      )}
      {withInstrument && (
        <Labelled label={t('reuse.copy.instrument')} error={errorOf('instrument')}>
          <Select
            label={t('reuse.copy.instrument')}
            value={data.instrument}
            // The one that does not fit stays an option, or the picker would swap it unasked.
            options={[...new Set([...instruments, data.instrument])].map((value) => ({
              value,
              label: value || DASH,
            }))}
            onChange={(instrument) => onChange({ instrument })}
          />
        </Labelled>
      )}
      {withWeight && (
        <TextField
          label={t('reuse.copy.weight')}
          value={mend?.weight ?? (data.weight === null ? '' : format.number(data.weight))}
          error={errorOf('weight')}
          inputMode="decimal"
          // Only the weight that came with the copy: a browser selects late, and could take her first digits.
          selectTextOnFocus={data.weight !== null && mend?.weight === undefined}
          onChangeText={(weight) => onChange({ weight })}
        />
      )}
      {picking && (
        <DayDialog
          classId={target.id}
          date={data.date}
          onPick={(date) => onChange({ date })}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

// A target holds only the outline of its calendar; the dialog also names the holidays.
function DayDialog({ classId, ...dialog }) {
  const classroom = useClassroom(classId);
  return classroom ? <SchoolDayDialog title={classroom.name} classroom={classroom} {...dialog} /> : null;
}

const styles = StyleSheet.create({ fields: { gap: space.sm, paddingBottom: space.sm } });
