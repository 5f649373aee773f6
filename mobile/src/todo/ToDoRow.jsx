// To do in one line, on Classes and on a class's home. Rejections and conflicts are left to AttentionNotice,
// which goes above it on both.
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { space, typeScale } from '../theme.js';
import { RowCard } from '../ui/Card.jsx';
import { Row } from '../ui/Row.jsx';
import { Text } from '../ui/Text.jsx';
import { toDoLink, useHasSetbacks, useToDo } from './useToDo.js';
import { summaryText } from './wording.js';

const TWO_KINDS_WIDTH = 360;
const THREE_LINES = typeScale.strong.lineHeight + 2 * typeScale.small.lineHeight;

// Its full height is taken before the answer is in, so that nothing below moves under her thumb.
const roomFor = (fontScale) => ({ minHeight: THREE_LINES * fontScale + 2 * space.md + 2 });

function faceOf(texts, toDo, { setbacks, narrow }) {
  const { t } = texts;
  const quiet = { icon: 'clipboard-text-clock-outline', iconColor: 'quiet', title: t('today.toDo.title') };
  if (!toDo) return { ...quiet, summary: t('today.toDo.checking') };
  if (toDo.total > 0) {
    const title = t(setbacks ? 'today.toDo.moreItems' : 'today.toDo.items', { count: toDo.total });
    return {
      icon: 'clipboard-alert-outline',
      iconColor: 'waiting',
      title,
      summary: summaryText(texts, toDo.groups, narrow ? 1 : 2),
    };
  }
  if (toDo.partial) return { ...quiet, summary: t('today.toDo.arriving') };
  const title = t(setbacks ? 'today.toDo.nothingElse' : 'today.toDo.nothing');
  return { icon: 'clipboard-check-outline', iconColor: 'good', title, summary: t('today.toDo.nothingText') };
}

export function ToDoRow({ classId }) {
  const texts = useTexts();
  const { width, fontScale } = useWindowDimensions();
  const setbacks = useHasSetbacks(classId);
  const { summary, ...face } = faceOf(texts, useToDo(classId), {
    setbacks,
    narrow: width / fontScale < TWO_KINDS_WIDTH,
  });
  return (
    <RowCard>
      <Row
        {...face}
        onPress={() => router.navigate(toDoLink(classId))}
        style={[styles.row, roomFor(fontScale)]}
      >
        <Text kind="small" numberOfLines={fontScale > 1 ? undefined : 2}>
          {summary}
        </Text>
      </Row>
    </RowCard>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
