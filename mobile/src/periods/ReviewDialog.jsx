// The question before Mark complete and before Submit: it names everyone whom she should look at first.
import { StyleSheet, View } from 'react-native';
import { StudentLine } from '../classes/StudentLine.jsx';
import { useRead } from '../data/reads.js';
import { useToday } from '../data/useClock.js';
import { readDrafts } from '../db/drafts.js';
import { dotted } from '../i18n/format.js';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { space } from '../theme.js';
import { Dialog } from '../ui/Dialog.jsx';
import { grounds } from '../ui/grounds.js';
import { Text } from '../ui/Text.jsx';
import { reviewOf } from './review.js';
import { valuesText } from './wording.js';

function detailOf(texts, rule, group, { row, standing, problem }) {
  const { t, format } = texts;
  const titles = (flag) =>
    format.list(standing.grades.filter((each) => each[flag]).map((each) => each.assessment.title));
  if (problem) return problemText(texts, problem, rule);
  if (group === 'misfit') return titles('misfit');
  if (group === 'recomputed')
    return [row.standing, standing].map(({ value }) => format.grade(rule, value)).join(' → ');
  if (group !== 'incomplete') return valuesText(texts, rule, standing);
  const { graded, expected } = standing;
  return t('periods.review.missing', { graded, expected, titles: titles('missing') });
}

function Band({ tone, ...text }) {
  return <Text kind="label" color={tone} style={[styles.band, grounds[tone]]} {...text} />;
}

/**
 * `step` is complete or submit, and `assessments` are the period's entries. With `onSave` there is typing to save
 * first. The `student` opened from here is drawn inside it: she comes back to the list, and iOS could not present
 * that modal while this one was closing.
 */
export function ReviewDialog({
  sheet,
  assessments,
  step,
  onSave,
  onConfirm,
  onOpen,
  onClose,
  student,
  children,
}) {
  const texts = useTexts();
  const { t, format } = texts;
  const today = useToday();
  const { id: classId, rule } = sheet.classroom;
  const drafts = useRead(['grade drafts', classId], { topics: ['drafts'], classId }, (store) =>
    readDrafts(store, { classId, form: 'results' }),
  );
  if (!drafts) return null;
  const unsaved = assessments.filter(({ key }) => drafts.some((draft) => draft.key === key));
  const { edits, groups } = reviewOf(sheet, step);
  const confirm = { label: t(`periods.${step}.confirm`), onPress: () => onConfirm(edits) };
  return (
    <Dialog
      flush
      covered={Boolean(student)}
      title={t(`periods.${step}.question`)}
      text={t(`periods.${step}.text`, { count: edits.length, period: sheet.period.name })}
      actions={[onSave ? { label: t('common.save'), onPress: onSave } : edits.length > 0 && confirm]}
      onClose={onClose}
    >
      {children}
      {student}
      {onSave && <Band tone="bad">{t('periods.review.saveFirst')}</Band>}
      {today < sheet.period.endDate && (
        <Band tone="navy">{t('periods.review.early', { date: format.day(sheet.period.endDate) })}</Band>
      )}
      {unsaved.length > 0 && (
        <Band tone="bad">
          {t('periods.review.unsavedGrades', { titles: format.list(unsaved.map(({ data }) => data.title)) })}
        </Band>
      )}
      {!onSave && edits.length > 0 && groups.length + unsaved.length === 0 && (
        <Band tone="good">{t('periods.review.allWell')}</Band>
      )}
      {groups.map(({ name, items }) => (
        <View key={name} role="group" aria-label={t(`periods.review.group.${name}`)}>
          <Band tone={name === 'held' ? 'bad' : 'waiting'} role="heading" aria-level={3}>
            {dotted(t(`periods.review.group.${name}`), items.length)}
          </Band>
          {items.map((item) => (
            <StudentLine
              key={item.row.key}
              student={item.standing.student}
              caption={detailOf(texts, rule, name, item)}
              hint={t('periods.open')}
              onPress={() => onOpen(item.row.key)}
            />
          ))}
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({ band: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
