// A class's students as one card that scrolls. A roll is short, so every row stays drawn: a FlatList would redraw
// all its cells at each mark, and keep her first tap waiting while it adds a batch.
import { startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme.js';
import { Card } from './Card.jsx';
import { Page } from './Screen.jsx';

const NEXT_ROWS = 7;

/** Takes a CardList's props. `firstRows` should fill a phone's screen; the others follow, giving way to her taps. */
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
  const [drawn, setDrawn] = useState(firstRows);
  const { length } = data;
  useEffect(() => {
    if (drawn < length) startTransition(() => setDrawn(drawn + NEXT_ROWS));
  }, [drawn, length]);

  const rows = data
    .slice(0, drawn)
    .map((item, index) => (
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
      {length > 0 ? <Card style={styles.rows}>{rows}</Card> : empty}
      {footer}
    </Page>
  );
}

function Line({ item, index, renderItem }) {
  return (
    <>
      {index > 0 && <View style={styles.divider} />}
      {renderItem({ item, index })}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, marginBottom: space.sm - space.md },
  rows: { padding: 0, gap: 0 },
  divider: { height: 1, backgroundColor: colors.border },
});
