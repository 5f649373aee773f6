// One lesson or assessment in the timeline: its type, date, summary and sync state.
import { countMarks, gradingProgress } from '@caderneta/core';
import { StyleSheet, View } from 'react-native';
import { presenceText, slotsText } from '../attendance/wording.js';
import { gradingText } from '../grades/wording.js';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { openRecord } from '../outbox/openRecord.js';
import { RejectionLine } from '../outbox/RejectionLine.jsx';
import { EntriesBadge } from '../outbox/SyncBadge.jsx';
import { space } from '../theme.js';
import { Icon } from '../ui/Icon.jsx';
import { layout } from '../ui/layout.js';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';

const WORDING = {
  lesson: (texts, students, { data, slot }) => ({
    icon: 'account-check-outline',
    type: slotsText(texts, [slot]),
    summary: presenceText(texts, [countMarks(students, data)]),
    detail: data.content,
  }),
  assessment: (texts, students, { data, results }, today) => ({
    icon: 'clipboard-text-outline',
    type: texts.t('timeline.assessment'),
    summary: data.title,
    detail: gradingText(
      texts,
      gradingProgress(
        students,
        data,
        results.flatMap((result) => result.data ?? []),
      ),
      data.date > today,
    ),
  }),
};

/** On a `narrow` screen the badge closes the row, instead of dropping between the date and the summary. */
export function TimelineRow({ classroom, item, today, narrow }) {
  const texts = useTexts();
  const { icon, type, summary, detail } = WORDING[item.kind](texts, classroom.students, item, today);
  const entries = [item, ...(item.results ?? [])];
  const rejection = entries.find((entry) => entry.rejection)?.rejection;
  return (
    <Touchable onPress={() => openRecord(item)} style={styles.row}>
      <View style={layout.wrap}>
        <View style={[layout.line, layout.grow, layout.shrink]}>
          <Icon name={icon} size={18} />
          <Text kind="label" color="navy" style={layout.shrink}>
            {dotted(type, texts.format.weekdayAndDay(item.date))}
          </Text>
        </View>
        {!narrow && <EntriesBadge entries={entries} />}
      </View>
      <Text kind="strong">{summary}</Text>
      {detail ? (
        <Text kind="small" numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
      {rejection && <RejectionLine rejection={rejection} rule={classroom.rule} />}
      {narrow && (
        <View style={styles.foot}>
          <EntriesBadge entries={entries} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
  foot: { alignItems: 'flex-start', marginTop: space.xs },
});
