// A page that holds a table: the names stay put while the columns scroll, and the head while the rows do.
import { useState } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, corners, sizes, space } from '../theme.js';
import { grounds } from './grounds.js';
import { Icon } from './Icon.jsx';
import { layout } from './layout.js';
import { Text } from './Text.jsx';
import { useDrawnRows } from './useDrawnRows.js';

const COLUMN_WIDTH = 72;
const [BESIDE_NAME, LONG_SURNAME] = [37, 88];
const FIRST_ROWS = 6;
const STICKY = [1, 3];
// Beyond this, a name and one figure no longer fit side by side on a small phone.
const MAX_TEXT_SCALE = 1.5;

/**
 * Takes the place of a Page; `header` and `footer` scroll with it, and `corner` heads the names.
 * - `columns`: `{ title, detail?, label?, width? }`, where `label` is what a screen reader says for the title.
 * - `rows`: `{ key, number?, name, caption?, onPress?, cells }`. A row is as tall as its name needs.
 * - A cell: a short text, or `{ text, label?, tone?, icon?, strong? }`.
 */
export function Table({ label, corner, columns, rows, header, footer }) {
  const { width, fontScale } = useWindowDimensions();
  const [{ onScroll, following }] = useState(linkedScroll);
  const shown = useDrawnRows(rows, FIRST_ROWS);
  const scale = Math.min(Math.max(fontScale, 1), MAX_TEXT_SCALE);
  const narrowest = BESIDE_NAME + LONG_SURNAME * scale;
  const nameWidth = { width: Math.round(Math.max(Math.min(width, sizes.column) * 0.4, narrowest)) };
  const widths = columns.map((column) => ({ width: Math.round((column.width ?? COLUMN_WIDTH) * scale) }));
  return (
    <ScrollView stickyHeaderIndices={STICKY} contentContainerStyle={layout.page}>
      <View style={header && styles.header}>{header}</View>
      <View style={styles.sticky} aria-hidden>
        <View style={styles.head}>
          <View style={[styles.name, styles.names, nameWidth]}>
            <Words kind="tag" color="navy">
              {corner}
            </Words>
          </View>
          <View style={styles.window}>
            <Animated.View style={[styles.titles, following]}>
              {columns.map((column, index) => (
                <Title key={index} column={column} width={widths[index]} />
              ))}
            </Animated.View>
          </View>
        </View>
      </View>
      <View style={styles.body}>
        <View>
          {shown.map((row) => (
            <View key={row.key} style={styles.row} aria-hidden={!row.onPress}>
              <Name row={row} style={nameWidth} onPress={row.onPress} />
            </View>
          ))}
        </View>
        <Animated.ScrollView
          horizontal
          bounces={false}
          tabIndex={0}
          scrollEventThrottle={16}
          onScroll={onScroll}
          contentContainerStyle={layout.grow}
        >
          <View role="list" aria-label={label} style={layout.grow}>
            {shown.map((row) => (
              <Cells key={row.key} row={row} columns={columns} widths={widths} nameWidth={nameWidth} />
            ))}
          </View>
        </Animated.ScrollView>
      </View>
      {/* Sticky too, it pushes the head off the screen when the rows end. */}
      <View />
      <View style={footer && styles.footer}>{footer}</View>
    </ScrollView>
  );
}

// The native driver moves the head in the same frame as the columns, however busy JavaScript is.
function linkedScroll() {
  const x = new Animated.Value(0);
  return {
    onScroll: Animated.event([{ nativeEvent: { contentOffset: { x } } }], { useNativeDriver: true }),
    following: { transform: [{ translateX: Animated.multiply(x, -1) }] },
  };
}

const Words = (props) => <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} />;

function Title({ column, width }) {
  return (
    <View style={[styles.title, width]}>
      <Words kind="tag" color="navy" numberOfLines={3} style={styles.centred}>
        {column.title}
      </Words>
      {column.detail ? (
        <Words kind="small" style={styles.centred}>
          {column.detail}
        </Words>
      ) : null}
    </View>
  );
}

function Name({ row: { number, name, caption }, style, onPress }) {
  const words = (
    <>
      {number !== undefined && (
        <Text kind="small" maxFontSizeMultiplier={1} style={styles.number}>
          {number}
        </Text>
      )}
      <Words kind="small" color="text" style={styles.nameText}>
        {name}
        {caption ? <Words kind="small">{`\n${caption}`}</Words> : null}
      </Words>
    </>
  );
  const look = [styles.name, styles.names, style];
  if (!onPress) return <View style={look}>{words}</View>;
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [look, pressed && grounds.navy]}>
      {words}
    </Pressable>
  );
}

const spokenCell = (column, cell) => `${column.label ?? column.title}: ${cell?.label ?? cell?.text ?? cell}`;

function Cells({ row, columns, widths, nameWidth }) {
  const spoken = [row.name, row.caption, ...row.cells.map((cell, index) => spokenCell(columns[index], cell))];
  const offTheEdge = { ...nameWidth, marginLeft: -nameWidth.width };
  return (
    <View role="listitem" accessible aria-label={spoken.filter(Boolean).join('; ')} style={styles.row}>
      {/* An unseen copy of the name keeps both halves of a row equally tall, with nothing to measure. */}
      <Name row={row} style={offTheEdge} />
      {row.cells.map((cell, index) => (
        <Cell key={index} cell={cell} width={widths[index]} />
      ))}
    </View>
  );
}

function Cell({ cell, width }) {
  const { text, tone, icon, strong } = cell?.text === undefined ? { text: cell } : cell;
  const words = (style) => (
    <Words kind={strong ? 'strong' : 'body'} color={tone} numberOfLines={1} style={style}>
      {text}
    </Words>
  );
  if (!tone) return words([styles.plain, width]);
  return (
    <View style={[styles.cell, grounds[tone], width]}>
      {icon && <Icon name={icon} color={tone} size={14} />}
      {words(layout.shrink)}
    </View>
  );
}

const frame = { flexDirection: 'row', borderColor: colors.border, borderWidth: 1, overflow: 'hidden' };

const styles = StyleSheet.create({
  header: { gap: space.md, marginBottom: space.md },
  footer: { gap: space.md, marginTop: space.md },
  sticky: { backgroundColor: colors.page },
  head: {
    ...frame,
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
    backgroundColor: colors.navySoft,
  },
  body: {
    ...frame,
    borderTopWidth: 0,
    borderBottomWidth: 0,
    borderBottomLeftRadius: corners.card,
    borderBottomRightRadius: corners.card,
    backgroundColor: colors.card,
  },
  window: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  titles: { flexDirection: 'row', flexGrow: 1 },
  title: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 2, paddingVertical: space.xs },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  names: { borderRightWidth: 1, borderColor: colors.outline },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.target,
    padding: space.xs,
    paddingLeft: space.sm,
  },
  nameText: { flex: 1, minWidth: 0 },
  number: { width: space.xl },
  cell: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  plain: { flexGrow: 1, alignSelf: 'center', textAlign: 'center' },
  centred: { textAlign: 'center' },
});
