// One copy under its class: what it will be, and the ways to mend it or leave it out.
import { periodById, slotsOn } from '@caderneta/core';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useDevice } from '../deviceParts.js';
import { weightText } from '../grades/wording.js';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { colors, sizes, space } from '../theme.js';
import { Button } from '../ui/Button.jsx';
import { Icon } from '../ui/Icon.jsx';
import { layout } from '../ui/layout.js';
import { Text } from '../ui/Text.jsx';
import { betterDayFor } from './copies.js';
import { CopyFields } from './CopyFields.jsx';

const ICONS = {
  fits: { name: 'check-circle-outline', color: 'good' },
  misfit: { name: 'alert-circle-outline', color: 'bad' },
  skipped: { name: 'minus-circle-outline', color: 'waiting' },
};

/** ter., 20/04 · 1º trimestre · Prova · peso 2 */
export const factsText = (texts, classroom, { date, periodId, instrument, weight }) =>
  dotted(
    texts.format.weekdayAndDay(date),
    periodById(classroom, periodId)?.name,
    instrument,
    weightText(texts, classroom.rule, { weight }),
  );

/** `copy` is from planCopies. `named` shows its title, which a plan's several copies need. */
export function CopyLine({ copy, today, named, mend, onMend }) {
  const texts = useTexts();
  const { t, format } = texts;
  const { newId } = useDevice();
  const [open, setOpen] = useState(false);
  const { target, data, twin, state, problems } = copy;
  const skipped = state === 'skipped';
  const change = (fields) => onMend(copy.id, fields);
  const noLesson = !skipped && slotsOn(target, data.date).length === 0;
  const better = betterDayFor(copy, today);

  const actions = [
    better && {
      label: t('reuse.copy.moveTo', { date: format.weekdayAndDay(better) }),
      onPress: () => change({ date: better }),
    },
    skipped && {
      label: t('reuse.copy.include'),
      onPress: () => change({ skip: false, againAs: twin ? newId() : undefined }),
    },
    !skipped &&
      (open || twin || state === 'misfit') && {
        label: t('reuse.copy.skip'),
        onPress: () => change({ skip: true }),
      },
  ].filter(Boolean);

  return (
    <View role="group" aria-label={data.title} style={styles.copy}>
      <Pressable
        role="button"
        aria-expanded={open && !skipped}
        accessibilityHint={t('reuse.copy.adjust')}
        disabled={skipped}
        onPress={() => setOpen(!open)}
        style={({ pressed }) => [layout.line, styles.summary, pressed && styles.pressed]}
      >
        <Icon {...ICONS[state]} size={18} />
        <View style={layout.fill}>
          {named && <Text kind="label">{data.title}</Text>}
          <Text kind="small" color="text">
            {factsText(texts, target, data)}
          </Text>
          {state !== 'fits' && (
            <Text kind="label" color={ICONS[state].color}>
              {t(`reuse.copy.state.${state}`)}
            </Text>
          )}
          {twin && (
            <Text kind="small" color="waiting">
              {t('reuse.copy.twin', { title: twin.title, date: format.day(twin.date) })}
            </Text>
          )}
          {noLesson && !problems.date && (
            <Text kind="small" color="waiting">
              {t('reuse.copy.noLesson')}
            </Text>
          )}
        </View>
        {!skipped && <Icon name={open ? 'chevron-up' : 'pencil-outline'} color="quiet" size={18} />}
      </Pressable>
      {!skipped && <CopyFields copy={copy} all={open} mend={mend} onChange={change} />}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} look="plain" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  copy: { marginLeft: space.xl, paddingRight: space.lg, borderTopWidth: 1, borderColor: colors.page },
  summary: { minHeight: sizes.target, paddingVertical: space.sm },
  pressed: { opacity: 0.6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', marginRight: -space.sm },
});
