// One kind of thing to do. A long backlog folds into a row per class, and unfolds a few rows at a time.
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useToday } from '../data/useClock.js';
import { groupsOf } from '../groups.js';
import { capitalised, dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { classLink, openClass } from '../links.js';
import { Button } from '../ui/Button.jsx';
import { RowCard } from '../ui/Card.jsx';
import { Heading } from '../ui/Heading.jsx';
import { layout } from '../ui/layout.js';
import { Row } from '../ui/Row.jsx';
import { draftLink, toDoLink } from './useToDo.js';
import { countText, itemWords } from './wording.js';

const FIRST_ROWS = 5;
const MORE_ROWS = 20;

const ICONS = {
  unsent: 'cloud-upload-outline',
  period: 'clipboard-clock-outline',
  draft: 'file-restore-outline',
  rollCall: 'account-check-outline',
  grades: 'clipboard-text-outline',
  content: 'pencil-outline',
};

const LINKS = {
  unsent: () => '/unsent',
  period: ({ classId, key }) => classLink(classId, 'period-results', { periodId: key }),
  draft: (draft) => (draft.obstacle ? draftLink(draft) : classLink(draft.classId, draft.page, draft.params)),
  rollCall: ({ classId, date, slots }) => classLink(classId, 'roll-call', { date, slots: slots.join(',') }),
  grades: ({ classId, key }) => classLink(classId, 'assessments/[assessmentId]', { assessmentId: key }),
  content: ({ classId, date }) => classLink(classId, 'content', { date }),
};

/** With `classId`, every item is that class's. */
export function ToDoSection({ kind, items, classId }) {
  const { t } = useTexts();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const long = items.length > FIRST_ROWS;
  const folds = long && !classId && (kind === 'rollCall' || kind === 'content');
  const rows = folds ? groupsOf(items, (item) => item.classId) : items.map((item) => [item]);
  // A button that hid a single row would take that row's room.
  const shown = rows.length > limit + 1 ? rows.slice(0, limit) : rows;
  const title = t(`today.toDo.section.${kind}`);
  return (
    <View role="group" aria-label={title} style={layout.stack}>
      <Heading>{title}</Heading>
      <RowCard>
        {long && classId && kind === 'rollCall' && (
          <Row
            icon="calendar-month-outline"
            title={t('today.toDo.useMonth')}
            detail={t('today.toDo.useMonthText')}
            onPress={() => openClass(classId, 'month', { month: items[0].date.slice(0, 7) })}
          />
        )}
        {shown.map((row) => {
          const [item] = row;
          const key = [item.classId, item.form, item.key].join(' ');
          return row.length > 1 ? (
            <BacklogRow key={key} items={row} />
          ) : (
            <ItemRow key={key} item={item} named={!classId} />
          );
        })}
        {shown.length < rows.length && (
          <Button
            look="plain"
            label={t('today.toDo.showMore', { hidden: rows.length - shown.length })}
            onPress={() => setLimit(limit + MORE_ROWS)}
          />
        )}
      </RowCard>
    </View>
  );
}

function ItemRow({ item, named }) {
  const [title, detail] = itemWords(useTexts(), item, useToday());
  return (
    <Row
      icon={item.obstacle ? 'file-lock-outline' : ICONS[item.kind]}
      title={capitalised(dotted(named && item.className, title))}
      detail={detail}
      onPress={() => router.navigate(LINKS[item.kind](item))}
    />
  );
}

function BacklogRow({ items }) {
  const texts = useTexts();
  const [{ kind, classId, className, date }] = items;
  const range = texts.t('common.range', {
    from: texts.format.day(items.at(-1).date),
    to: texts.format.day(date),
  });
  return (
    <Row
      icon={ICONS[kind]}
      title={className}
      detail={dotted(countText(texts, kind, items.length), range)}
      // This same route: navigate would change its params, and leave no way back to the whole list.
      onPress={() => router.push(toDoLink(classId))}
    />
  );
}
