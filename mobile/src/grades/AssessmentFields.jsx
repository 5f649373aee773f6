// The fields of an assessment, each with its error under it.
import { LIMITS, maxLengthFor, periodById, textLength } from '@caderneta/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SchoolDayDialog } from '../classes/SchoolDayDialog.jsx';
import { useToday } from '../data/useClock.js';
import { capitalised, DASH } from '../i18n/format.js';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { colors, space } from '../theme.js';
import { Button } from '../ui/Button.jsx';
import { Labelled, TextField } from '../ui/Field.jsx';
import { textRoom } from '../ui/largeText.js';
import { Select } from '../ui/Select.jsx';
import { movedTo } from './assessmentForm.js';
import { spanText } from './wording.js';

const limited = (value, limit) => ({
  value,
  corner: `${textLength(value)}/${limit}`,
  maxLength: maxLengthFor(value, limit),
});

/** `onChange` takes the fields that changed. */
export function AssessmentFields({ classroom, form, problems, onChange }) {
  const texts = useTexts();
  const { t } = texts;
  const { rule } = classroom;
  const errorOf = (field) => problems[field] && problemText(texts, problems[field]);
  const field = (name) => ({
    label: t(`grades.form.${name}`),
    value: form[name],
    error: errorOf(name),
    onChangeText: (text) => onChange({ [name]: text }),
  });
  return (
    <>
      <TextField
        {...field('title')}
        {...limited(form.title, LIMITS.titleLength)}
        placeholder={t('grades.form.titlePlaceholder')}
        autoFocus={!form.title}
      />
      <PeriodField classroom={classroom} form={form} error={errorOf('periodId')} onChange={onChange} />
      <DateField classroom={classroom} form={form} error={errorOf('date')} onChange={onChange} />
      <View style={styles.pair}>
        {rule.instruments.length === 0 ? (
          <TextField {...field('instrument')} maxLength={LIMITS.titleLength} style={styles.instrument} />
        ) : (
          <Labelled
            label={t('grades.form.instrument')}
            error={errorOf('instrument')}
            style={styles.instrument}
          >
            <Select
              label={t('grades.form.instrument')}
              value={form.instrument}
              // One that the rule has since lost stays an option, or the picker would swap it unasked.
              options={[...new Set([...rule.instruments, form.instrument])].map((value) => ({
                value,
                label: value || DASH,
              }))}
              onChange={(instrument) => onChange({ instrument })}
            />
          </Labelled>
        )}
        {rule.weighted && (
          <TextField
            {...field('weight')}
            inputMode="decimal"
            selectTextOnFocus={field('weight').value !== ''}
            style={styles.weight}
          />
        )}
      </View>
      <TextField {...field('description')} {...limited(form.description, LIMITS.textLength)} multiline />
    </>
  );
}

function PeriodField({ classroom, form, error, onChange }) {
  const { t } = useTexts();
  const today = useToday();
  const open = classroom.periods.filter(({ closed }) => !closed).map(({ id }) => id);
  const ids = [...new Set([...open, form.periodId])];
  if (ids.length === 1) return null;
  return (
    <Labelled label={t('common.period')} error={error}>
      <Select
        label={t('common.period')}
        value={form.periodId}
        options={ids.map((value) => ({ value, label: periodById(classroom, value)?.name ?? DASH }))}
        onChange={(id) =>
          open.includes(id) && onChange(movedTo(classroom, periodById(classroom, id), form, today))
        }
      />
    </Labelled>
  );
}

function DateField({ classroom, form, error, onChange }) {
  const texts = useTexts();
  const { t, format } = texts;
  const [picking, setPicking] = useState(false);
  const period = periodById(classroom, form.periodId);
  return (
    <Labelled
      label={t('common.date')}
      error={error}
      hint={period && `${period.name}: ${spanText(texts, period)}`}
    >
      <Button
        look="outline"
        icon="calendar"
        label={capitalised(format.longDay(form.date))}
        aria-label={`${t('common.date')}: ${format.longDay(form.date)}`}
        onPress={() => setPicking(true)}
        style={[styles.date, error && styles.wrong]}
      />
      {picking && (
        <SchoolDayDialog
          title={t('grades.form.pickDate')}
          classroom={classroom}
          date={form.date}
          onPick={(date) => onChange({ date })}
          onClose={() => setPicking(false)}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  instrument: { flexGrow: 3, flexBasis: textRoom(170), flexShrink: 1 },
  weight: { flexGrow: 1, flexBasis: textRoom(100) },
  date: { justifyContent: 'flex-start' },
  wrong: { borderWidth: 2, borderColor: colors.bad },
});
