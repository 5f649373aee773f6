// Copying to other classes: parallel ones first, each with the copies that it would get.
import { areParallel } from '@caderneta/core';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { classTitle } from '../classes/wording.js';
import { RestoredDraftNotice, StorageNotice } from '../data/DraftNotices.jsx';
import { useToday } from '../data/useClock.js';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { Button } from '../ui/Button.jsx';
import { RowCard } from '../ui/Card.jsx';
import { Heading } from '../ui/Heading.jsx';
import { pinnedText } from '../ui/largeText.js';
import { layout } from '../ui/layout.js';
import { Notice } from '../ui/Notice.jsx';
import { ChoiceRow, Row } from '../ui/Row.jsx';
import { Footer, Page } from '../ui/Screen.jsx';
import { Spinner } from '../ui/States.jsx';
import { Text } from '../ui/Text.jsx';
import { useDrawnRows } from '../ui/useDrawnRows.js';
import { betterDayFor, targetsOf } from './copies.js';
import { CopyLine, factsText } from './CopyLine.jsx';
import { useCopies } from './useCopies.js';

// About a screenful of classes and copies.
const FIRST_LINES = 8;

/** `source` is as planCopies takes it, with `period` when a whole plan is copied. `others` are class rows. */
export function CopyForm({ source, others, opening }) {
  const copying = useCopies(source, others, opening);
  return copying.copies ? <Choices source={source} others={others} {...copying} /> : <Spinner />;
}

function Choices({ source, others, draft, ticked, copies, current, tick, mend, save }) {
  const { t } = useTexts();
  const today = useToday();
  const parallel = others.filter((row) => areParallel(source.classroom, row));
  const lines = [...parallel, ...others.filter((row) => !parallel.includes(row))].flatMap((row) => [
    row,
    ...copies.filter(({ target }) => target.id === row.id),
  ]);
  const drawn = useDrawnRows(lines, FIRST_LINES);
  const groups = {
    parallel: parallel.filter((row) => drawn.includes(row)),
    others: others.filter((row) => drawn.includes(row) && !parallel.includes(row)),
  };
  const inState = (wanted) => copies.filter(({ state }) => state === wanted);
  const [fitting, misfits] = [inState('fits'), inState('misfit')];

  const classOf = (row) => (
    <View key={row.id} role="group" aria-label={classTitle(row)}>
      <ClassChoice row={row} checked={ticked.includes(row.id)} onTick={tick} />
      {copies
        .filter((copy) => copy.target.id === row.id && drawn.includes(copy))
        .map((copy) => (
          <CopyLine
            key={copy.id}
            copy={copy}
            named={Boolean(source.period)}
            today={today}
            mend={draft.form.mends[copy.id]}
            onMend={mend}
          />
        ))}
    </View>
  );

  return (
    <>
      <Page>
        <Source source={source} />
        <RestoredDraftNotice draft={draft} />
        <DatesNotice copies={copies} today={today} onMend={mend} />
        {Object.entries(groups)
          .filter(([, rows]) => rows.length > 0)
          .map(([name, rows]) => (
            <Fragment key={name}>
              <Heading>{t(`reuse.copy.${name}`)}</Heading>
              <RowCard>{rows.map(classOf)}</RowCard>
            </Fragment>
          ))}
      </Page>
      <Footer>
        <StorageNotice draft={draft} />
        <Count ticked={ticked} fitting={fitting} misfits={misfits} />
        <Button
          pinned
          label={t('reuse.copy.confirm')}
          disabled={!current || misfits.length > 0 || fitting.length === 0}
          onPress={save}
          style={layout.grow}
        />
      </Footer>
    </>
  );
}

function Source({ source: { classroom, period, assessments } }) {
  const texts = useTexts();
  const { t } = texts;
  return (
    <RowCard>
      <Row
        icon="content-copy"
        title={period ? period.name : assessments[0].title}
        detail={
          period
            ? t('reuse.copy.assessments', { count: assessments.length })
            : factsText(texts, classroom, assessments[0])
        }
      >
        <Text kind="small">{t('reuse.copy.noGrades')}</Text>
      </Row>
    </RowCard>
  );
}

// Parallel classes meet on different days. Once shown it stays, since the classes below would move under her thumb.
function DatesNotice({ copies, today, onMend }) {
  const { t } = useTexts();
  const moves = copies.map((copy) => [copy.id, betterDayFor(copy, today)]).filter(([, date]) => date);
  const [shown] = useState(moves.length > 1);
  if (!shown) return null;
  const moveAll = () => moves.forEach(([id, date]) => onMend(id, { date }));
  return (
    <Notice
      tone={moves.length > 0 ? 'waiting' : 'good'}
      icon="calendar-arrow-right"
      text={t('reuse.copy.offDays', { count: moves.length })}
      actions={[{ label: t('reuse.copy.moveAll'), disabled: moves.length === 0, onPress: moveAll }]}
    />
  );
}

function ClassChoice({ row, checked, onTick }) {
  const { t } = useTexts();
  if (row.partial)
    return <Row icon="cloud-download-outline" title={classTitle(row)} detail={t('reuse.copy.partial')} />;
  return (
    <ChoiceRow
      title={classTitle(row)}
      detail={dotted(row.grade, row.school.name)}
      checked={checked}
      onPress={() => onTick(row.id, !checked)}
    />
  );
}

function Count({ ticked, fitting, misfits }) {
  const { t, format } = useTexts();
  const wanted = [...fitting, ...misfits];
  const classes = format.list(targetsOf(misfits).map(({ name }) => name));
  return (
    <View accessible aria-live="polite" style={styles.count}>
      <Text kind="strong" {...pinnedText}>
        {ticked.length === 0
          ? t('reuse.copy.chooseClasses')
          : t('reuse.copy.copies', { count: wanted.length })}
      </Text>
      {misfits.length > 0 ? (
        <Text kind="small" color="bad" numberOfLines={2} {...pinnedText}>
          {t('reuse.copy.toMend', { count: misfits.length, classes })}
        </Text>
      ) : (
        wanted.length > 0 && (
          <Text kind="small" {...pinnedText}>
            {t('reuse.copy.toClasses', { count: targetsOf(wanted).length })}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1, flexBasis: 170 } });
