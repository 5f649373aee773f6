// A class's students as one card that scrolls. A roll is short, so every row stays drawn: a FlatList would redraw
// all its cells at each mark, and keep her first tap waiting while it adds a batch.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme.js';
import { Card } from './Card.jsx';
import { Page } from './Screen.jsx';
import { useDrawnRows } from './useDrawnRows.js';

/** Takes a CardList's props. `firstRows` should fill a phone's screen. */
export function RollList({
  data,
  renderItem,
  keyExtractor,
  firstRows = 10,
  header,
  footer,
  empty,
  ...props
}) {
  const rows = useDrawnRows(data, firstRows).map((item, index) => (
    <Line
      key={keyExtractor?.(item) ?? item.key ?? item.id}
      item={item}
      index={index}
      renderItem={renderItem}
    />
  ));
  return (
    <Page {...props}>
      {header ? <View style={styles.header}>{header}</View> : null}
      {data.length > 0 ? <Card style={styles.rows}>{rows}</Card> : empty}
      {footer}
    </Page>
  );
}

const Line = memo(function Line({ item, index, renderItem }) {
  return (
    <>
      {index > 0 && <View style={styles.divider} />}
      {renderItem({ item, index })}
    </>
  );
});

const styles = StyleSheet.create({
  header: { gap: space.md, marginBottom: space.sm - space.md },
  rows: { padding: 0, gap: 0 },
  divider: { height: 1, backgroundColor: colors.border },
});
