// One assessment in the list: what it is, how far its grading is, and whether it has left the phone.
import { gradingProgress } from '@caderneta/core';
import { StyleSheet, View } from 'react-native';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { openRecord } from '../outbox/openRecord.js';
import { RejectionLine } from '../outbox/RejectionLine.jsx';
import { EntriesBadge } from '../outbox/SyncBadge.jsx';
import { sizes, space } from '../theme.js';
import { Badge } from '../ui/Badge.jsx';
import { IconButton } from '../ui/Button.jsx';
import { layout } from '../ui/layout.js';
import { Progress } from '../ui/Progress.jsx';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';
import { gradingText, weightText } from './wording.js';

/** `results` are the entries of its results, cleared ones too. */
export function AssessmentRow({ classroom, entry, results, hasDraft, today, onOptions }) {
  const texts = useTexts();
  const { t, format } = texts;
  const { data } = entry;
  const progress = gradingProgress(
    classroom.students,
    data,
    results.flatMap((result) => result.data ?? []),
  );
  const status = gradingText(texts, progress, data.date > today);
  const entries = [entry, ...results];
  const rejection = entries.find((each) => each.rejection)?.rejection;
  return (
    <View>
      <Touchable onPress={() => openRecord(entry)} style={styles.row}>
        <View style={styles.names}>
          <Text kind="strong">{data.title}</Text>
          <Text kind="small">
            {dotted(
              format.weekdayAndDay(data.date),
              data.instrument,
              weightText(texts, classroom.rule, data),
            )}
          </Text>
        </View>
        {progress.graded > 0 && (
          <View aria-hidden>
            <Progress label={status} done={progress.graded} total={progress.gradable} />
          </View>
        )}
        <View style={layout.wrap}>
          <Text kind="label" color="navy" style={layout.grow}>
            {status}
          </Text>
          <View style={[layout.wrap, layout.shrink]}>
            {hasDraft && <Badge tone="navy" icon="pencil-outline" label={t('grades.draft')} />}
            <EntriesBadge entries={entries} />
          </View>
        </View>
        {rejection && <RejectionLine rejection={rejection} rule={classroom.rule} />}
      </Touchable>
      <View style={styles.options}>
        <IconButton
          icon="dots-vertical"
          label={t('grades.optionsOf', { title: data.title })}
          onPress={() => onOptions(entry.key)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  names: { gap: 2, paddingRight: sizes.target - space.md },
  options: { position: 'absolute', top: space.xs, right: 0 },
});
