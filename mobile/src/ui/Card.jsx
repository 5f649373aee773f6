// White bordered cards: one with free content, one of a few rows, and one of many rows that scrolls.
import { Children } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors, corners, space } from '../theme.js';
import { layout } from './layout.js';

export function Card({ style, ...props }) {
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

export function RowCard({ children, ...props }) {
  return (
    <View style={styles.card} {...props}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

/** A FlatList drawn as one card. `header` and `footer` scroll with it; `empty` shows when it has no rows. */
export function CardList({ data, renderItem, header, footer, empty, ...props }) {
  const last = data.length - 1;
  return (
    <FlatList
      data={data}
      renderItem={(row) => (
        <View
          style={[styles.cell, row.index === 0 && styles.firstCell, row.index === last && styles.lastCell]}
        >
          {renderItem(row)}
        </View>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={empty}
      contentContainerStyle={layout.page}
      keyboardShouldPersistTaps="handled"
      // Android would detach a field that scrolls out of sight, and close the keyboard with it.
      removeClippedSubviews={false}
      // Her first tap waits for the batch that is being drawn.
      maxToRenderPerBatch={4}
      strictMode
      {...props}
    />
  );
}

const surface = {
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderWidth: 1,
  overflow: 'hidden',
};

const styles = StyleSheet.create({
  card: { ...surface, borderRadius: corners.card },
  padded: { padding: space.lg, gap: space.md },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  cell: { ...surface, borderTopWidth: 0 },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: corners.card, borderTopRightRadius: corners.card },
  lastCell: { borderBottomLeftRadius: corners.card, borderBottomRightRadius: corners.card },
  header: { gap: space.md, marginBottom: space.sm },
  footer: { gap: space.md, marginTop: space.md },
});
