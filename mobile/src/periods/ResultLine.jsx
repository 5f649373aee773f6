// One student in the sheet: a computed result with its grades and flags, or the control for her own entry.
import { formOf } from '@caderneta/core';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { StudentLine } from '../classes/StudentLine.jsx';
import { EntryLine } from '../grades/EntryLine.jsx';
import { dotted } from '../i18n/format.js';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { rejectionTitle } from '../outbox/wording.js';
import { colors, space } from '../theme.js';
import { Badge } from '../ui/Badge.jsx';
import { Text } from '../ui/Text.jsx';
import { fieldsOf, isOutdated, outcomeOf } from './form.js';
import { STATE_LOOKS } from './StateBadge.jsx';
import { briefValue, departureText, flagsOf, gradesText, valuesText } from './wording.js';

/** A student's line as one button, with a figure and a word at its end, and `badges` under the name. */
export function FigureLine({ figure, figureColor, word, wordColor, badges, hint, onPress, ...line }) {
  return (
    <Pressable role="button" accessibilityHint={hint} onPress={onPress} style={pressedStyle}>
      <StudentLine whole wide {...line}>
        {figure ? (
          <View style={styles.end}>
            <Text kind="title" color={figureColor}>
              {figure}
            </Text>
            <Text kind="tag" color={wordColor} maxFontSizeMultiplier={1.4}>
              {word}
            </Text>
          </View>
        ) : null}
      </StudentLine>
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
    </Pressable>
  );
}

/** With the result that saving would give, or she could not tell what a restored draft or her copy holds. */
function unsavedText(texts, sheet, row, typed) {
  const { standing } = outcomeOf(sheet, row, typed);
  return standing
    ? texts.t('periods.unsavedValue', { value: briefValue(texts, sheet.classroom.rule, standing.value) })
    : texts.t('periods.unsaved');
}

export const ComputedLine = memo(function ComputedLine({ sheet, row, typed, onOpen }) {
  const texts = useTexts();
  const { t } = texts;
  const { rule } = sheet.classroom;
  const { standing, state } = row;
  const caption = [gradesText(texts, rule, standing), valuesText(texts, rule, standing)];
  const departure = departureText(texts, standing.student, sheet.period.endDate);
  const badges = [
    departure && { icon: 'account-arrow-right-outline', label: departure },
    typed && { tone: 'navy', icon: 'content-save-outline', label: unsavedText(texts, sheet, row, typed) },
    row.entry?.rejection &&
      state !== 'rejected' && { ...STATE_LOOKS.rejected, label: rejectionTitle(texts, row.entry.rejection) },
    ...flagsOf(texts, standing),
    standing.capped && { tone: 'navy', icon: 'arrow-collapse-up', label: t('periods.flag.capped') },
  ];
  return (
    <FigureLine
      student={standing.student}
      caption={caption.filter(Boolean).join('\n')}
      figure={briefValue(texts, rule, standing.value)}
      figureColor={standing.belowPass ? 'bad' : 'text'}
      word={t(`common.periodState.${state}`)}
      wordColor={STATE_LOOKS[state].tone}
      badges={badges.filter(Boolean)}
      hint={t('periods.open')}
      onPress={() => onOpen(row.key)}
    />
  );
});

export const EnteredLine = memo(function EnteredLine({ sheet, row, typed, chain, onType, onOpen }) {
  const texts = useTexts();
  const { t, format } = texts;
  const { classroom, period } = sheet;
  const { rule } = classroom;
  const { standing, state, entry } = row;
  const saved = fieldsOf(format, rule, standing).override;
  const text = typed?.override ?? saved;

  // Once she types, what was said of the saved value no longer holds for the one in the box.
  const flags = flagsOf(texts, standing).filter(({ name }) => text === saved || name === 'incomplete');
  const grades = formOf(rule) !== 'descriptive' && gradesText(texts, rule, standing);
  const caption = dotted(
    typed ? t('periods.unsaved') : state !== 'draft' && t(`common.periodState.${state}`),
    ...flags.map(({ label }) => label),
    departureText(texts, standing.student, period.endDate),
    grades && t('periods.grades', { grades }),
    valuesText(texts, rule, standing),
  );
  const rejection = !typed && entry?.rejection && problemText(texts, entry.rejection, rule);
  return (
    <EntryLine
      rule={rule}
      student={standing.student}
      text={text}
      readOnly={period.closed}
      chain={chain}
      caption={caption}
      captionColor={flags[0]?.tone}
      warning={
        isOutdated(row, typed)
          ? t('periods.changedElsewhere', { value: briefValue(texts, rule, standing.value) })
          : rejection
      }
      hint={t('periods.open')}
      onChange={(_, override) => onType(row, { override })}
      onPress={() => onOpen(row.key)}
    />
  );
});

const pressedStyle = ({ pressed }) => pressed && styles.pressed;

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.navySoft },
  end: { alignItems: 'flex-end', maxWidth: '45%', paddingHorizontal: space.sm },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    padding: space.sm,
    paddingTop: 0,
    paddingLeft: 36,
  },
});
